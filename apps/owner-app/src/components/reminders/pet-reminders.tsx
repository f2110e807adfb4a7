import type { ReactElement } from 'react';

export function PetReminders(props: { petId: string }): ReactElement | null {
  void props;
  return null; // PLACEHOLDER
}
