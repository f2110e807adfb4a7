import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { CartScreen } from './cart-screen';
import { AddToCart } from '@/components/cart/add-to-cart';
import { CartBar } from '@/components/cart/cart-bar';
import { changeCart, putInCart } from '@/context/cart';
import { endSession, useSessionStore } from '@/context/session';
import { fakeApi, Refusal } from '@/testing/fake-api';
import { renderScreen, TEST_ACCOUNT } from '@/testing/render-screen';

const OATS = { sku: 'oats', name: 'Oat Bites', label: '1 kg', unitPaise: 10_000, available: 50 };
const QUOTE = {
  lines: [OATS],
  subtotalPaise: 90_000,
  discountPaise: 9000,
  deliveryPaise: 0,
  totalPaise: 81_000,
};

function openCart({ city = 'Pune', onlinePayment = true, quote = async () => QUOTE } = {}) {
  fakeApi({
    'GET /config': { onlinePayment },
    'GET /me': { city },
    'GET /addresses': { items: [] },
    'GET /delivery/cities': { items: ['Pune'] },
    'POST /orders/quote': quote,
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

test('a failed quote takes the place of checkout until a retry works', async () => {
  const quote = jest
    .fn(async () => QUOTE)
    .mockRejectedValueOnce(new Refusal(429, 'rate_limited', 'Wait a moment.'));
  openCart({ quote });
  await screen.findByText('Wait a moment.');
  expect(screen.queryByRole('button', { name: /Place order|Add address/ })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('₹810')).toBeOnTheScreen();
});

test('a cart changed offline shows no total until it is priced again', async () => {
  openCart();
  await screen.findByText('₹810');
  act(() => onlineManager.setOnline(false));
  fireEvent.press(screen.getByRole('button', { name: 'One less Oat Bites' }));
  expect(await screen.findByText(/Its total will show when you are connected/)).toBeOnTheScreen();
  expect(screen.queryByText('₹810')).toBeNull();
  act(() => onlineManager.setOnline(true));
  expect(await screen.findByText('₹810')).toBeOnTheScreen();
});

test('a cart of 50 products takes no other, and names its limit', async () => {
  renderScreen(
    <>
      <AddToCart sku="new" name="Ball" stock={5} />
      <CartBar />
    </>,
  );
  const lines = Array.from({ length: 50 }, (_, index) => ({ sku: `toy-${index}`, name: 'Toy', qty: 1 }));
  act(() => changeCart({ lines: lines.slice(1) }));
  expect(screen.getByRole('button', { name: 'Add Ball to cart' })).toBeEnabled();
  act(() => changeCart({ lines }));
  expect(screen.getByRole('button', { name: 'Cart is full' })).toBeDisabled();
  expect(screen.getByText('A cart holds at most 50 products.')).toBeOnTheScreen();
  act(() => changeCart({ lines: [] }));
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
