import type { ReactElement } from 'react';

/** A section of Home, with its own title. `petId` is the chosen pet chip; without it, every pet. */
export const DueReminders: (props: { petId?: string }) => ReactElement | null = () => null;
