import type { Visit } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';

/** Sits by itself on the confirmation screen, between cards. */
export const VisitReminderToggle: (props: { visit: Visit }) => ReactElement | null = () => null;
