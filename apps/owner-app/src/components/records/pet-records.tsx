import type { ReactElement } from 'react';

interface Props {
  petId: string;
  type?: 'vaccination';
}

/** Fills the space under the pet profile's tabs, and scrolls by itself. */
export const PetRecords: (props: Props) => ReactElement | null = () => null;
