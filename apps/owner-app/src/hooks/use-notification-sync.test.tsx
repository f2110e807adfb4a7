import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { useNotificationSync } from './use-notification-sync';
import { PetReminders } from '@/components/reminders/pet-reminders';
import { useClockStore } from '@/context/server-clock';
import { endSession, useAccountId } from '@/context/session';
import { NotificationsScreen } from '@/screens/reminders/notifications-screen';
import { fakeApi } from '@/testing/fake-api';
import { renderScreen } from '@/testing/render-screen';

const phone = jest.mocked(Notifications);
const DAY_MS = 86_400_000;
const SERVER_NOW = Date.parse('2027-03-01T08:00:00+05:30');
const RABIES = {
  id: 'rabies',
  petId: 'bruno',
  type: 'vaccination',
  title: 'Rabies',
  dueAt: '2027-03-10T03:30:00.000Z',
  repeatDays: null,
  done: false,
  visitId: null,
  recordId: null,
};
const BATH = {
  ...RABIES,
  id: 'bath',
  type: 'grooming',
  title: 'Bath',
  visitId: 'v',
  dueAt: '2027-03-02T05:00:00.000Z',
};

let scheduled: any[];
let offsetMs: number;

/** What the phone holds, each at the true India time at which its wrong clock will fire it. */
const agenda = () =>
  scheduled.map(({ content, trigger }) => {
    const inIndia = new Date(trigger.date + offsetMs + 330 * 60_000).toISOString().slice(5, 16);
    return `${inIndia} ${content.title}`;
  });
const expectAgenda = (...expected: string[]) => waitFor(() => expect(agenda()).toEqual(expected));
const allow = (granted: boolean, canAskAgain = true) =>
  phone.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as any);
const returnToApp = () => act(async () => [false, true].forEach((state) => focusManager.setFocused(state)));
const notificationOf = (reminderId: string): any => ({ request: { content: { data: { reminderId } } } });

function SignedIn() {
  useNotificationSync();
  return (
    <>
      <PetReminders petId="bruno" />
      <NotificationsScreen />
    </>
  );
}
const App = () => (useAccountId() ? <SignedIn /> : null);

function open(reminders: (typeof RABIES | typeof BATH)[]) {
  const notifications = { vaccination: true, checkup: true, grooming: true, custom: true, earlyNotice: true };
  let owner = { id: 'owner-1', pushToken: null, notifications };
  fakeApi({
    'GET /pets': { items: [{ id: 'bruno', name: 'Bruno' }] },
    'GET /me': () => owner,
    'PATCH /me': ({ body }: any) =>
      (owner = { ...owner, ...body, notifications: { ...owner.notifications, ...body.notifications } }),
    'GET /reminders': ({ params: { cursor = 0, limit } }: any) => ({
      items: reminders.slice(cursor, cursor + limit),
      nextCursor: cursor + limit < reminders.length ? cursor + limit : null,
    }),
    'PATCH /reminders/bath': ({ body }: any) => (reminders[0] = { ...BATH, ...body }),
  });
  renderScreen(<App />);
  return { pushToken: () => owner.pushToken };
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduled = [];
  offsetMs = SERVER_NOW - Date.now();
  useClockStore.setState({ offsetMs });
  allow(true);
  phone.scheduleNotificationAsync.mockImplementation(async (request) => String(scheduled.push(request)));
  phone.cancelAllScheduledNotificationsAsync.mockImplementation(async () => void (scheduled = []));
});

test('the schedule follows reminders, settings and the server clock, and sign-out clears it', async () => {
  const server = open([BATH, RABIES]);
  await expectAgenda('03-02T08:30 Bruno: Bath', '03-07T09:00 Bruno: Rabies', '03-10T09:00 Bruno: Rabies');
  expect(scheduled.map(({ content }) => content.body)).toEqual([
    expect.stringContaining('Your appointment is on Tue 2 Mar, 10:30 am'),
    'Due in 3 days, on Wed 10 Mar.',
    'Due today.',
  ]);
  const channels = new Set(phone.setNotificationChannelAsync.mock.calls.map(([id]) => id));
  expect([...channels]).toEqual(Platform.OS === 'android' ? [scheduled[0].trigger.channelId] : []);
  await waitFor(() => expect(server.pushToken()).toMatch(/^local:/));

  fireEvent(screen.getByLabelText('Vaccinations'), 'valueChange', false);
  await expectAgenda('03-02T08:30 Bruno: Bath');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Done: Bath' }));
  await expectAgenda();
  fireEvent(screen.getByLabelText('Vaccinations'), 'valueChange', true);
  await expectAgenda('03-07T09:00 Bruno: Rabies', '03-10T09:00 Bruno: Rabies');
  fireEvent(screen.getByLabelText('Also 3 days before'), 'valueChange', false);
  await expectAgenda('03-10T09:00 Bruno: Rabies');

  offsetMs -= DAY_MS;
  act(() => void useClockStore.setState({ offsetMs }));
  await expectAgenda('03-10T09:00 Bruno: Rabies');

  // The sign-out comes while a schedule is being written.
  act(() => void useClockStore.setState({ offsetMs: offsetMs + 1 }));
  await act(endSession);
  expect(scheduled).toEqual([]);
  expect(phone.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('only the soonest 60 are scheduled, whichever page holds them', async () => {
  const onDay = (day: number) => new Date(Date.parse(RABIES.dueAt) + day * DAY_MS).toISOString();
  const overdue = Array.from({ length: 90 }, (_, n) => ({
    ...RABIES,
    id: `o${n}`,
    petId: 'other',
    dueAt: onDay(-30),
  }));
  open([
    ...overdue,
    ...Array.from({ length: 40 }, (_, n) => ({ ...RABIES, id: `r${n}`, dueAt: onDay(7 * n) })),
  ]);
  await waitFor(() => expect(scheduled).toHaveLength(60), { timeout: 20_000 });
  expect(scheduled.at(-1).trigger.date + offsetMs).toBe(Date.parse(onDay(7 * 29)));
});

test('without permission reminders still show, and nothing prompts until the owner asks', async () => {
  allow(false);
  phone.requestPermissionsAsync.mockImplementationOnce(async () => {
    allow(false, false);
    return phone.getPermissionsAsync();
  });
  const server = open([RABIES]);
  await screen.findByText('Rabies');
  const [ask] = await screen.findAllByRole('button', { name: 'Allow notifications' });
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();

  fireEvent.press(ask);
  await screen.findAllByRole('button', { name: 'Open settings' });
  expect(screen.getByText('Rabies')).toBeVisible();
  expect([scheduled, server.pushToken()]).toEqual([[], null]);

  allow(true);
  await returnToApp();
  await expectAgenda('03-07T09:00 Bruno: Rabies', '03-10T09:00 Bruno: Rabies');
});

test('a tap opens its reminder, from a cold start too, and an arrival does not', async () => {
  phone.getLastNotificationResponse.mockReturnValueOnce({ notification: notificationOf('rabies') } as any);
  open([BATH, RABIES]);
  await waitFor(() => expect(scheduled).toHaveLength(3));
  expect(phone.clearLastNotificationResponse).toHaveBeenCalledTimes(1);

  const { reminderId } = scheduled[0].content.data;
  await act(async () => {
    phone.addNotificationReceivedListener.mock.calls[0][0](notificationOf('other'));
    phone.addNotificationResponseReceivedListener.mock.calls[0][0]({
      notification: notificationOf(reminderId),
    } as any);
  });
  expect(jest.mocked(router.push).mock.calls).toEqual([['/reminders/rabies'], ['/reminders/bath']]);
});
