import { idParamsSchema, noContentSchema, pageOf, pageQuerySchema } from '@pet-clinic/contracts/common';
import {
  newReminderSchema,
  RECENTLY_DONE_PER_PET,
  reminderPatchSchema,
  reminderSchema,
} from '@pet-clinic/contracts/reminders';

import { addReminder } from './add-reminder';
import { changeReminder } from './change-reminder';
import { deleteReminder } from './delete-reminder';
import { listCurrentReminders, listPetReminders } from './read-reminders';
import { remindOfVisit } from './visit-reminder';
import { snapshotOf } from '../common/backend';
import { ownerWrite } from '../common/owner-write';
import type { Routes } from '../common/subject';

export const ownerRoutes: Routes = (api, backend) => {
  api.get(
    '/reminders',
    {
      schema: {
        summary: "List every pet's reminders, soonest first",
        description: `Holds the open ones, and the ${RECENTLY_DONE_PER_PET} of each pet that were finished last.`,
        querystring: pageQuerySchema,
        response: { 200: pageOf(reminderSchema) },
      },
    },
    ({ userId, query }) => listCurrentReminders(snapshotOf(backend), userId, query),
  );

  api.get(
    '/pets/:id/reminders',
    {
      schema: {
        summary: "List all of a pet's reminders, soonest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: pageOf(reminderSchema) },
      },
    },
    ({ userId, params, query }) => listPetReminders(snapshotOf(backend), userId, params.id, query),
  );

  api.post(
    '/pets/:id/reminders',
    {
      schema: {
        summary: 'Add a reminder',
        params: idParamsSchema,
        body: newReminderSchema,
        response: { 201: reminderSchema },
      },
    },
    (request) =>
      ownerWrite(backend, request, (unit) =>
        addReminder(unit, request.userId, request.params.id, request.body),
      ),
  );

  api.post(
    '/appointments/:id/reminder',
    {
      schema: {
        summary: 'Add a reminder that follows a visit',
        params: idParamsSchema,
        response: { 201: reminderSchema },
      },
    },
    (request) =>
      ownerWrite(backend, request, (unit) => remindOfVisit(unit, request.userId, request.params.id)),
  );

  api.patch(
    '/reminders/:id',
    {
      schema: {
        summary: 'Change a reminder, or mark it done',
        params: idParamsSchema,
        body: reminderPatchSchema,
        response: { 200: reminderSchema },
      },
    },
    (request) =>
      ownerWrite(backend, request, (unit) =>
        changeReminder(unit, request.userId, request.params.id, request.body),
      ),
  );

  api.delete(
    '/reminders/:id',
    { schema: { summary: 'Delete a reminder', params: idParamsSchema, response: { 204: noContentSchema } } },
    (request) =>
      ownerWrite(backend, request, (unit) => deleteReminder(unit, request.userId, request.params.id)),
  );
};
