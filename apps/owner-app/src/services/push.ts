import type { NotificationSettings } from '@pet-clinic/contracts/identity';
import { indiaDate } from '@pet-clinic/contracts/india-time';
import { notificationTimes, type NotificationTime } from '@pet-clinic/contracts/notification-times';
import type { Pet } from '@pet-clinic/contracts/pets';
import { EARLY_NOTICE_DAYS, type Reminder } from '@pet-clinic/contracts/reminders';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ON_DEVICE, queryClient } from './api/query-client';
import { onSignOut } from '@/context/session';
import { pushChannel } from '@/device/push-channel';
import type { PlannedPush, PushAccess } from '@/device/push-types';
import { translator } from '@/i18n';
import { dayText, momentText } from '@/i18n/time-text';

onSignOut(pushChannel.clear);

const accessQuery = queryOptions({
  ...ON_DEVICE,
  queryKey: ['push-access'],
  queryFn: pushChannel.readAccess,
});

export const usePushAccess = (): UseQueryResult<PushAccess> => useQuery(accessQuery);

/** Shows the system's prompt if it still can be shown. Call it when the owner has just asked to be reminded. */
export async function askForPushAccess(): Promise<void> {
  if ((await pushChannel.readAccess()) !== 'askable') return;
  queryClient.setQueryData(accessQuery.queryKey, await pushChannel.askForAccess());
}

function bodyOf({ reminder: { visitId, dueAt }, isEarly }: NotificationTime): string {
  if (visitId) return translator.t('reminders.notification.visit', { time: momentText(dueAt) });
  return isEarly
    ? translator.t('reminders.notification.early', {
        count: EARLY_NOTICE_DAYS,
        day: dayText(indiaDate(dueAt)),
      })
    : translator.t('reminders.notification.onTheDay');
}

/** `clockOffsetMs` is how far the server's clock is ahead of the phone's, which is the one that fires them. */
export function planPushes(
  reminders: Reminder[],
  pets: Pet[],
  settings: NotificationSettings,
  clockOffsetMs: number,
): PlannedPush[] {
  const names = new Map(pets.map(({ id, name }) => [id, name]));
  const ofKeptPets = reminders.filter(({ petId }) => names.has(petId));
  return notificationTimes(ofKeptPets, settings, Date.now() + clockOffsetMs).map((time) => ({
    reminderId: time.reminder.id,
    title: translator.t('reminders.titleWithPet', {
      pet: names.get(time.reminder.petId) ?? '',
      title: time.reminder.title,
    }),
    body: bodyOf(time),
    at: time.at - clockOffsetMs,
  }));
}
