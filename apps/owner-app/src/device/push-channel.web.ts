import type { PushChannel } from './push-types';

/** A closed page can be woken only by a hosted push service, so in a browser reminders show in the app alone. */
export const pushChannel: PushChannel = {
  register: async () => null,
  onReceive: () => () => undefined,
  readAccess: async () => 'unavailable',
  askForAccess: async () => 'unavailable',
  schedule: async () => undefined,
  clear: async () => undefined,
};
