import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MembershipScreen } from './membership-screen';
import { endSession } from '@/context/session';
import { queryClient } from '@/services/api/query-client';
import { resumePurchase } from '@/services/plan-purchases';
import { fakeApi, Refusal } from '@/testing/fake-api';
import { renderScreen, TEST_ACCOUNT } from '@/testing/render-screen';

const plan = { id: 'care', name: 'Care', durationDays: 30, pricePaise: 99_900, discounts: { grooming: 10 } };
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

function open(refusal?: Refusal, membershipPurchase = true) {
  const seen = fakeApi({
    'GET /config': { membershipPurchase },
    'GET /plans': { items: [plan] },
    'GET /memberships': { items: [] },
    'POST /memberships': () => Promise.reject(refusal),
  });
  renderScreen(<MembershipScreen />);
  return () => seen.filter(({ route }) => route === 'POST /memberships').map(({ body }) => body.receipt);
}

afterEach(() => AsyncStorage.clear());

test('plans are shown but cannot be bought when the server takes no receipts', async () => {
  open(undefined, false);
  expect(await screen.findByText('Joining is unavailable')).toBeOnTheScreen();
  expect(screen.getByText('10% off grooming')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Join/ })).toBeNull();
});

test('a refused receipt says why and is not sent again', async () => {
  const receiptsSent = open(new Refusal(422, 'invalid_receipt', 'The store said no.'));
  await press('Join for ₹999');
  await press('Approve purchase');
  expect(await screen.findByText('The store said no.')).toBeOnTheScreen();
  await act(() => resumePurchase(TEST_ACCOUNT.accountId));
  expect(receiptsSent()).toHaveLength(1);
});

test('an unconfirmed receipt outlives a sign-out, and is sent in place of a second charge', async () => {
  const receiptsSent = open(new Refusal(503, 'receipt_pending', 'Not yet.'));
  await press('Join for ₹999');
  await press('Approve purchase');
  await screen.findByText('Your purchase is not confirmed yet');
  screen.unmount();
  await endSession();
  queryClient.clear();

  renderScreen(<MembershipScreen />);
  await press('Join for ₹999');
  await screen.findByText('Your purchase is not confirmed yet');
  const [first] = receiptsSent();
  expect(receiptsSent()).toEqual([first, first]);
});
