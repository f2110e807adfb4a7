import {
  MAX_ORDER_LINES,
  type NewOrder,
  type ShortLine,
  type WantedLine,
} from '@pet-clinic/contracts/orders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { currentCredentials, onSignOut, useAccountId } from './session';

export interface CartEntry extends WantedLine {
  name: string;
}

/** It holds no prices: those always come from the server's quote. */
export interface SavedCart {
  lines: CartEntry[];
  /** Lines that were cut to the stock left, as they now stand, until the owner has read so. */
  cuts: CartEntry[];
  addressId?: string;
  /** An order whose answer has not arrived. Its key is saved, so that even a restart cannot make a second one. */
  sent?: { key: string; order: NewOrder };
}

const EMPTY: SavedCart = { lines: [], cuts: [] };

const useCartsByAccount = create<Record<string, SavedCart | undefined>>()(
  persist(() => ({}), { name: 'carts', storage: createJSONStorage(() => AsyncStorage) }),
);

onSignOut((accountId) => useCartsByAccount.setState({ [accountId]: undefined }));

export function useSavedCart(): SavedCart {
  const accountId = useAccountId() ?? '';
  return useCartsByAccount((carts) => carts[accountId] ?? EMPTY);
}

export const useCartSize = (): number => useSavedCart().lines.reduce((units, line) => units + line.qty, 0);

export const savedCart = (): SavedCart =>
  useCartsByAccount.getState()[currentCredentials()?.accountId ?? ''] ?? EMPTY;

export function changeCart(change: Partial<SavedCart>): void {
  const accountId = currentCredentials()?.accountId;
  if (!accountId) return;
  const cart = { ...savedCart(), ...change };
  useCartsByAccount.setState({ [accountId]: { ...cart, lines: cart.lines.filter((line) => line.qty > 0) } });
}

const replaced = (lines: CartEntry[], changed: CartEntry[]): CartEntry[] => [
  ...new Map([...lines, ...changed].map((line) => [line.sku, line])).values(),
];

export const qtyOf = (lines: WantedLine[], sku: string): number =>
  lines.find((line) => line.sku === sku)?.qty ?? 0;

export const isCartFull = (lines: WantedLine[]): boolean => lines.length >= MAX_ORDER_LINES;

/** Adds these lines or sets their quantities. A quantity of 0 removes its line. */
export const putInCart = (...entries: CartEntry[]): void =>
  changeCart({ lines: replaced(savedCart().lines, entries) });

export function cutToStock(short: ShortLine[]): void {
  const { lines, cuts } = savedCart();
  const changed = lines.flatMap((line) => {
    const available = short.find(({ sku }) => sku === line.sku)?.available ?? line.qty;
    return available < line.qty ? { ...line, qty: available } : [];
  });
  changeCart({ lines: replaced(lines, changed), cuts: replaced(cuts, changed) });
}

/** Takes the sent order's units out, and keeps whatever was added while its answer was awaited. */
export function completeSentOrder(): void {
  const { lines, sent } = savedCart();
  if (!sent) return;
  changeCart({
    lines: lines.map((line) => ({ ...line, qty: line.qty - qtyOf(sent.order.lines, line.sku) })),
    cuts: [],
    sent: undefined,
  });
}
