import type { ReactElement } from 'react';

/** A full-width row on Home and on Sign-in. */
export const EmergencyButton: () => ReactElement | null = () => null;
