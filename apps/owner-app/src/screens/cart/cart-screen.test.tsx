import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CartScreen } from './cart-screen';
import { putInCart } from '@/context/cart';
import { endSession, useSessionStore } from '@/context/session';
import { fakeApi } from '@/testing/fake-api';
import { renderScreen, TEST_ACCOUNT } from '@/testing/render-screen';

const OATS = { sku: 'oats', name: 'Oat Bites', label: '1 kg', unitPaise: 10_000, available: 50 };

function openCart({ city = 'Pune', onlinePayment = true } = {}) {
  fakeApi({
    'GET /config': { onlinePayment },
    'GET /me': { city },
    'GET /addresses': { items: [] },
    'GET /delivery/cities': { items: ['Pune'] },
    'POST /orders/quote': {
      lines: [OATS],
      subtotalPaise: 90_000,
      discountPaise: 9000,
      deliveryPaise: 0,
      totalPaise: 81_000,
    },
  });
  renderScreen(<CartScreen />);
  act(() => putInCart({ sku: OATS.sku, name: OATS.name, qty: 9 }));
}

test('without online payment the cart shows its savings, stops a line at 10, and offers no checkout', async () => {
  openCart({ onlinePayment: false });
  expect(await screen.findByText('−₹90')).toBeOnTheScreen();
  expect(screen.getByText('Checkout is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Pay|Add address/ })).toBeNull();
  expect(screen.queryByText('Delivery not available here')).toBeNull();

  const more = () => screen.getByRole('button', { name: 'One more Oat Bites' });
  fireEvent.press(more());
  expect(await screen.findByText('₹1,000')).toBeOnTheScreen();
  expect(more()).toBeDisabled();
});

test('an owner with no address is warned by their city', async () => {
  openCart({ city: 'Delhi' });
  expect(await screen.findByText(/We do not deliver to Delhi/)).toBeOnTheScreen();
});

test('a cart is hidden from another account, and leaves the device at sign-out', async () => {
  openCart();
  await screen.findByText('₹810');
  expect(await AsyncStorage.getItem('carts')).toContain('Oat Bites');
  act(() => useSessionStore.setState({ credentials: { token: 'other', accountId: 'owner-2' } }));
  expect(screen.getByText('Your cart is empty')).toBeOnTheScreen();

  act(() => useSessionStore.setState({ credentials: TEST_ACCOUNT }));
  await screen.findByText('₹810');
  await act(endSession);
  expect(await AsyncStorage.getItem('carts')).not.toContain('Oat Bites');
});
