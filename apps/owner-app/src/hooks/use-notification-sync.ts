import { router } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useOnline } from './use-online';
import { useClockStore } from '@/context/server-clock';
import { currentCredentials } from '@/context/session';
import { pushChannel } from '@/device/push-channel';
import { usePetList } from '@/services/pets';
import { useOwner, useUpdateOwner } from '@/services/profile';
import { planPushes, usePushAccess } from '@/services/push';
import { refreshReminders, useReminderList } from '@/services/reminders';

function useSchedule(): void {
  const reminders = useReminderList().data;
  const pets = usePetList().data;
  const settings = useOwner().data?.notifications;
  const offsetMs = useClockStore((clock) => clock.offsetMs);
  // Access is read again on every return to the app, which also tops up the soonest 60, offline too.
  const { data: access, dataUpdatedAt: checkedAt } = usePushAccess();

  useEffect(() => {
    if (access !== 'granted' || !reminders || !pets || !settings || !currentCredentials()) return;
    // After a failure the reminders still show in the app, and the next return to it tries again.
    pushChannel.schedule(planPushes(reminders, pets, settings, offsetMs)).catch(() => undefined);
  }, [access, checkedAt, reminders, pets, settings, offsetMs]);
}

/** Once a start, so that two phones on one account do not keep replacing each other's token. */
function useRegistration(): void {
  const owner = useOwner().data;
  const isGranted = usePushAccess().data === 'granted';
  const isOnline = useOnline();
  const { mutate: update } = useUpdateOwner();
  const hasRegistered = useRef(false);

  useEffect(() => {
    if (!owner || !isGranted || !isOnline || hasRegistered.current) return;
    hasRegistered.current = true;
    void pushChannel.register().then((pushToken) => {
      if (pushToken !== owner.pushToken)
        update({ pushToken }, { onError: () => (hasRegistered.current = false) });
    });
  }, [owner, isGranted, isOnline, update]);
}

/** Keeps the phone's notifications in step with the reminders, and opens the one that is tapped. */
export function useNotificationSync(): void {
  useSchedule();
  useRegistration();
  useEffect(
    () =>
      pushChannel.onReceive(({ reminderId, wasTapped }) => {
        void refreshReminders();
        if (wasTapped) router.push(`/reminders/${reminderId}`);
      }),
    [],
  );
}
