import type { Visit } from '@pet-clinic/contracts/visits';
import { sql } from 'kysely';

import { cancelAndRefund } from './cancel-visit';
import { upcomingVisitsOf } from './read-visits';
import { requireChangeable } from './require-changeable';
import { indiaMomentText } from '../common/moment-text';
import { invalid, Refusal } from '../common/refusal';
import type { Reactions, UnitOfWork } from '../common/unit-of-work';

async function cancelAll(unit: UnitOfWork, visits: Visit[], reason: string): Promise<void> {
  for (const visit of visits) await cancelAndRefund(unit, visit, 'owner', reason);
}

export const reactions: Reactions = {
  async petSaved({ db, now }, pet) {
    const unsuited = await db
      .selectFrom('appointments')
      .innerJoin('serviceItems', 'serviceItems.id', 'serviceItemId')
      .select('serviceName')
      .where((visit) => visit.and({ userId: pet.ownerId, petId: pet.id }))
      .where(
        sql<boolean>`is_upcoming(status, ends_at, hold_until, ${now}) and ${pet.species} <> all (species)`,
      )
      .executeTakeFirst();
    if (unsuited) {
      throw invalid({
        species: `${unsuited.serviceName} is booked and is not for ${pet.species}s. Cancel it first.`,
      });
    }
  },

  async petDeleted(unit, pet) {
    const visits = (await upcomingVisitsOf(unit, pet.ownerId)).filter((visit) => visit.petId === pet.id);
    visits.forEach(requireChangeable);
    await cancelAll(unit, visits, 'pet_deleted');
  },

  async accountDeleted(unit, { userId }) {
    const visits = await upcomingVisitsOf(unit, userId);
    const possibleAt = visits
      .flatMap((visit) => (visit.canChange ? [] : visit.end))
      .sort()
      .at(-1);
    if (possibleAt) {
      const message = `A visit can no longer be cancelled. You can delete your account after it ends, on ${indiaMomentText(possibleAt)}.`;
      throw new Refusal(422, 'too_late', message, { possibleAt });
    }
    await cancelAll(unit, visits, 'account_deleted');
    // Owners write names and phone numbers in their notes.
    await unit.db
      .updateTable('appointments')
      .set({ notes: '' })
      .where('userId', '=', userId)
      .where('notes', '<>', '')
      .execute();
  },
};
