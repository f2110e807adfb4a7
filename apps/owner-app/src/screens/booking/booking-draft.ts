import type { ClinicStart } from '@pet-clinic/contracts/availability';
import type { NewVisit } from '@pet-clinic/contracts/visits';
import { create } from 'zustand';

import { onSignOut } from '@/context/session';

interface BookingDraft {
  serviceItemId?: string;
  time?: ClinicStart;
  notesByPet: Record<string, string>;
  payMode: NewVisit['payMode'];
}

/** What was chosen and typed on later steps, kept for when the owner goes back and then forward again. */
export const useBookingDraft = create<BookingDraft>(() => ({ notesByPet: {}, payMode: 'clinic' }));

export function clearBookingDraft(): void {
  useBookingDraft.setState(useBookingDraft.getInitialState(), true);
}

onSignOut(clearBookingDraft);
