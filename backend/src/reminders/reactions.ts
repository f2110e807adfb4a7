import { planAftercare } from './aftercare';
import { followDoses } from './follow-doses';
import { followVisit } from './visit-reminder';
import type { Reactions, UnitOfWork } from '../common/unit-of-work';

/** A clinic can still report on a pet that its owner has deleted. */
async function isKept({ db }: UnitOfWork, petId: string): Promise<boolean> {
  const pet = await db.selectFrom('pets').select('deletedAt').where('id', '=', petId).executeTakeFirst();
  return pet?.deletedAt === null;
}

export const reactions: Reactions = {
  async dosesChanged(unit, change) {
    if (await isKept(unit, change.petId)) await followDoses(unit, change);
  },

  async visitChanged(unit, visit) {
    await followVisit(unit, visit);
    if (visit.status === 'completed' && (await isKept(unit, visit.petId))) await planAftercare(unit, visit);
  },

  petDeleted: ({ db, now }, pet) =>
    db.updateTable('reminders').set({ deletedAt: now }).where('petId', '=', pet.id).execute(),

  accountDeleted: ({ db }, { userId }) => db.deleteFrom('reminders').where('userId', '=', userId).execute(),
};
