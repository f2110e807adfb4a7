import type { NewVisit } from '@pet-clinic/contracts/visits';
import { router } from 'expo-router';

import { clearBookingDraft } from './booking-draft';
import { startPayment } from '@/services/payments';
import { useBookVisit } from '@/services/visits';

type Placing = ReturnType<typeof useBookVisit> & { place: (visit: NewVisit) => void };

/**
 * Books, starts the payment if one is due, and puts the outcome in place of the booking steps. The price can
 * change while the review is open, so the payment names the total that the owner saw.
 */
export function usePlaceBooking(expectedTotalPaise: number | undefined): Placing {
  const booking = useBookVisit();
  return {
    ...booking,
    place: (wanted) =>
      booking.mutate(wanted, {
        onSuccess: ({ id, status }) => {
          if (status === 'pending_payment')
            startPayment({ purpose: 'appointment', refId: id, expectedTotalPaise });
          router.dismissAll();
          router.push(`/appointments/${id}/confirmation`);
          clearBookingDraft();
        },
      }),
  };
}
