import { booking } from '../booking';
import { catalogue } from '../catalogue';
import { clinicSystem } from '../clinic-system';
import { clinics } from '../clinics';
import { delivery } from '../delivery';
import { diary } from '../diary';
import { identity } from '../identity';
import { invoices } from '../invoices';
import { media } from '../media';
import { membership } from '../membership';
import { orders } from '../orders';
import { payments } from '../payments';
import { pets } from '../pets';
import { records } from '../records';
import { reminders } from '../reminders';
import { service } from './service-routes';
import type { Subject } from '../common/subject';

/** Reactions to an event run in this order. */
export const PRODUCT: Subject[] = [
  service,
  identity,
  media,
  pets,
  clinics,
  diary,
  booking,
  records,
  reminders,
  catalogue,
  delivery,
  orders,
  payments,
  invoices,
  membership,
  clinicSystem,
];
