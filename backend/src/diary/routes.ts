import {
  alternativesQuerySchema,
  alternativesSchema,
  clinicStartSchema,
  dayRoomSchema,
  daysQuerySchema,
  earliestQuerySchema,
  slotSchema,
  slotsQuerySchema,
} from '@pet-clinic/contracts/availability';
import {
  conflictsSchema,
  deskBookingPushSchema,
  deskBookingSchema,
  externalIdParamsSchema,
  slotPushSchema,
} from '@pet-clinic/contracts/clinic-system';
import { idParamsSchema, noContentSchema, wholeListOf } from '@pet-clinic/contracts/common';
import type { FastifyReply } from 'fastify';

import { requireClinic } from '../clinic-system';
import { alternativesTo, daysWithRoom, earliestStarts, slotsOfDay } from './availability';
import { deleteDeskBooking, putDeskBooking } from './desk-bookings';
import { pushSlots } from './push-slots';
import { snapshotOf } from '../common/backend';
import type { Routes } from '../common/subject';
import { transact } from '../common/unit-of-work';

const sendJsonText = (reply: FastifyReply, text: string): FastifyReply =>
  reply.type('application/json; charset=utf-8').send(text);

export const publicRoutes: Routes = (api, backend) => {
  api.get(
    '/slots',
    {
      schema: {
        summary: "List a day's slots",
        querystring: slotsQuerySchema,
        response: { 200: wholeListOf(slotSchema) },
      },
    },
    async ({ query }, reply) => sendJsonText(reply, await slotsOfDay(snapshotOf(backend), query)),
  );

  api.get(
    '/availability/days',
    {
      schema: {
        summary: 'Count the free starts on each of the 31 days',
        querystring: daysQuerySchema,
        response: { 200: wholeListOf(dayRoomSchema) },
      },
    },
    async ({ query }) => ({ items: await daysWithRoom(snapshotOf(backend), query) }),
  );

  api.get(
    '/availability/earliest',
    {
      schema: {
        summary: "Find each clinic's first free start",
        querystring: earliestQuerySchema,
        response: { 200: wholeListOf(clinicStartSchema) },
      },
    },
    async ({ query }) => ({ items: await earliestStarts(snapshotOf(backend), query.serviceItemId) }),
  );

  api.get(
    '/availability/alternatives',
    {
      schema: {
        summary: 'Find free starts near one that has filled',
        querystring: alternativesQuerySchema,
        response: { 200: alternativesSchema },
      },
    },
    ({ query }) => alternativesTo(snapshotOf(backend), query),
  );
};

export const clinicRoutes: Routes = (api, backend) => {
  api.put(
    '/clinics/:id/slots',
    {
      schema: {
        summary: "Replace a clinic's slots on a range of dates",
        params: idParamsSchema,
        body: slotPushSchema,
        response: { 200: conflictsSchema },
      },
    },
    ({ reach, params, body }) =>
      transact(backend, async (unit) => {
        await requireClinic(unit, reach, params.id);
        return pushSlots(unit, params.id, body);
      }),
  );

  api.put(
    '/clinics/:id/desk-bookings/:externalId',
    {
      schema: {
        summary: 'Take or move the seats of a phone or walk-in booking',
        params: externalIdParamsSchema,
        body: deskBookingPushSchema,
        response: { 200: deskBookingSchema },
      },
    },
    ({ reach, params, body }) => transact(backend, (unit) => putDeskBooking(unit, reach, params, body)),
  );

  api.delete(
    '/clinics/:id/desk-bookings/:externalId',
    {
      schema: {
        summary: 'Free the seats of a desk booking',
        params: externalIdParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    ({ reach, params }) => transact(backend, (unit) => deleteDeskBooking(unit, reach, params)),
  );
};
