import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { api } from './client';
import { queryClient } from './query-client';
import { restoreSavedQueries } from './saved-queries';
import { currentCredentials, endSession, useSessionStore } from '@/context/session';
import { clinicsQuery } from '@/services/clinics';
import { petsQuery } from '@/services/pets';
import { fakeApi, Refusal } from '@/testing/fake-api';
import { TEST_ACCOUNT } from '@/testing/render-screen';

beforeEach(() => useSessionStore.setState({ credentials: TEST_ACCOUNT }));

test('a write keeps its idempotency key until it is answered, and no longer', async () => {
  const outcomes = [new Refusal(503, 'unavailable', 'Try again.')];
  const seen = fakeApi({
    'POST /pets': () => {
      if (outcomes.length > 0) throw outcomes.pop();
    },
  });

  await expect(api.post('/pets', { name: 'Bruno' })).rejects.toThrow('Try again.');
  await api.post('/pets', { name: 'Misty' });
  await api.post('/pets', { name: 'Bruno' });
  await api.post('/pets', { name: 'Bruno' });

  const [lost, other, retried, repeated] = seen.map((request) => request.headers['idempotency-key']);
  expect(retried).toBe(lost);
  expect(new Set([lost, other, repeated]).size).toBe(3);
});

test("a 401 erases the account's saved data and keeps the clinic list", async () => {
  fakeApi({
    'GET /pets': { items: [{ name: 'Bruno' }] },
    'GET /clinics': { items: [{ name: 'Baner' }] },
    'GET /me': () => {
      throw new Refusal(401, 'unauthorized', 'Sign in again.');
    },
  });
  await restoreSavedQueries(TEST_ACCOUNT.accountId);
  await Promise.all([queryClient.fetchQuery(petsQuery), queryClient.fetchQuery(clinicsQuery)]);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(2));

  await expect(api.get('/me')).rejects.toThrow('Sign in again.');

  expect(currentCredentials()).toBeNull();
  expect(queryClient.getQueryData(petsQuery.queryKey)).toBeUndefined();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toHaveLength(1));
  queryClient.clear();
  await restoreSavedQueries(TEST_ACCOUNT.accountId);
  expect(queryClient.getQueryData(petsQuery.queryKey)).toBeUndefined();
  expect(queryClient.getQueryData(clinicsQuery.queryKey)).toEqual([{ name: 'Baner' }]);
});

test('an answer that arrives after sign-out is dropped', async () => {
  fakeApi({ 'POST /pets': () => endSession().then(() => ({ name: 'Bruno' })) });

  await expect(api.post('/pets', { name: 'Bruno' })).rejects.toMatchObject({ code: 'signed_out' });
});
