import { sql } from 'kysely';

import { type ChangeReader, feedOwner } from '../clinic-system';
import { presentVisit, type VisitDetail } from './present-visit';

/** The visit as it was after each change, with its owner and pet as they are now. */
export const readVisitChanges: ChangeReader = async ({ db, now }, changeIds) => {
  const { rows } = await sql<VisitDetail & { changeId: number }>`
    select changes.id as change_id, detail.*,
      ${feedOwner} as owner,
      json_build_object('id', pets.id, 'name', pets.name, 'species', pets.species, 'breed', pets.breed,
        'sex', pets.sex, 'dob', pets.dob, 'weightKg', pets.weight_kg, 'neutered', pets.neutered) as pet
    from changes, appointments, jsonb_populate_record(appointments, snapshot) visit, detail_of(visit) detail,
      users, pets
    where changes.id = any (${changeIds}) and appointments.id = changes.resource_id
      and users.id = visit.user_id and pets.id = visit.pet_id`.execute(db);
  return new Map(rows.map(({ changeId, ...visit }) => [changeId, presentVisit(visit, now)]));
};
