import AsyncStorage from '@react-native-async-storage/async-storage';

import { itemsOf, type Pages } from './api/paged-query';
import { queryClient } from './api/query-client';
import { refreshAccountData, restoreSavedQueries } from './api/saved-queries';
import { keepOfflineCopy } from './offline-copy';
import { petsQuery } from './pets';
import { recordListQuery } from './records';
import { endSession, useSessionStore } from '@/context/session';
import { fakeApi } from '@/testing/fake-api';

const EMPTY = { items: [], nextCursor: null };
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const recordCount = (petId: string) =>
  itemsOf(queryClient.getQueryData<Pages<unknown>>(recordListQuery(petId).queryKey)).length;

test('the copy waits for screens, paces itself, saves five pages a list, and goes at sign-out', async () => {
  jest.useFakeTimers();
  useSessionStore.setState({ credentials: { token: 'token', accountId: 'owner-1' } });
  await restoreSavedQueries('owner-1');
  const seen = fakeApi({
    'GET /pets': async () => {
      await new Promise((resolve) => setTimeout(resolve, 4500));
      return { items: [{ id: 'bruno' }, { id: 'mili' }] };
    },
    'GET /pets/bruno/records': ({ params: { cursor = 0 } }: any) => ({ items: [{}], nextCursor: cursor + 1 }),
    'GET /pets/mili/records': { items: [{}], nextCursor: null },
    'GET /appointments': EMPTY,
    'GET /invoices': EMPTY,
    'GET /clinics': EMPTY,
    'GET /services': EMPTY,
  });
  const requestsSince = () => seen.splice(0).map(({ route }) => route.slice(4));
  const accountLists = [
    '/appointments',
    ...Array(5).fill('/pets/bruno/records'),
    '/pets/mili/records',
    '/appointments',
    '/invoices',
  ];

  void queryClient.query(petsQuery);
  const stop = keepOfflineCopy();
  await pass(4000);
  expect(requestsSince()).toEqual(['/pets']);
  await pass(2000);
  expect(requestsSince()).toEqual(['/clinics', ...accountLists, '/services']);

  for (let changes = 0; changes < 5; changes++) await Promise.all([refreshAccountData(), pass(5000)]);
  expect(requestsSince()).toEqual([]);
  await pass(600_000);
  expect(requestsSince()).toEqual(accountLists);
  stop();

  await queryClient.infiniteQuery({ ...recordListQuery('bruno'), pages: 8 });
  expect(recordCount('bruno')).toBe(8);
  queryClient.clear();
  await restoreSavedQueries('owner-1');
  expect([recordCount('bruno'), recordCount('mili')]).toEqual([5, 1]);

  await endSession();
  expect(recordCount('bruno')).toBe(0);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('owner-1'))).toEqual([]);
});
