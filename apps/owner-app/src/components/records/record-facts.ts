import type { HealthRecord, RecordType } from '@pet-clinic/contracts/records';

import type { GlyphName } from '@/design/icons';
import { translator } from '@/i18n';
import { dateText } from '@/i18n/time-text';

export const RECORD_ICONS: Record<RecordType, GlyphName> = {
  prescription: 'prescription',
  blood_report: 'bloodReport',
  xray: 'xray',
  vaccination: 'vaccination',
  diagnostic: 'lab',
  other: 'document',
};

/** "X-ray · 7 Jan 2027" */
export const typeAndDateText = ({ type, date }: Pick<HealthRecord, 'type' | 'date'>): string =>
  `${translator.t(`records.type.${type}`)} · ${dateText(date)}`;

export const originText = ({ clinicName }: HealthRecord): string =>
  clinicName ?? translator.t('records.addedByYou');

/** "Rabies · Next due 7 Jan 2028", or as much of it as a vaccination record gives. */
export function doseText({ type, vaccineName, nextDueDate }: HealthRecord): string {
  if (type !== 'vaccination') return '';
  const due = nextDueDate && translator.t('records.nextDue', { date: dateText(nextDueDate) });
  return [vaccineName, due].filter(Boolean).join(' · ');
}
