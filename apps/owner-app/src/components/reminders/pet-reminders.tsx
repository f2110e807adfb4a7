import type { ReactElement } from 'react';

/** Fills the space under the pet profile's tabs, and scrolls by itself. */
export const PetReminders: (props: { petId: string }) => ReactElement | null = () => null;
