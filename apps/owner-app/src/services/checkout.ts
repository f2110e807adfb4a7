import { IDEMPOTENCY_HEADER } from '@pet-clinic/contracts/common';
import { MINUTE_MS } from '@pet-clinic/contracts/india-time';
import {
  type NewOrder,
  type Order,
  type ShopQuote,
  shortLinesSchema,
  type WantedLine,
} from '@pet-clinic/contracts/orders';
import {
  keepPreviousData,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { api } from './api/client';
import { RequestFailure } from './api/failure';
import { useOrderChange } from './orders';
import { changeCart, completeSentOrder, cutToStock, savedCart, useSavedCart } from '@/context/cart';

export const wantedLines = (lines: WantedLine[]): WantedLine[] => lines.map(({ sku, qty }) => ({ sku, qty }));

function cutShortLines(error: unknown): void {
  // A sent order may itself be holding the units that look gone.
  if (!(error instanceof RequestFailure) || savedCart().sent) return;
  const short = shortLinesSchema.safeParse(error.problem?.lines).data;
  if (short) cutToStock(short);
}

/** Prices the cart. Lines that are short of stock are cut, which asks again. */
export function useCartQuote(): UseQueryResult<ShopQuote> {
  const cart = useSavedCart();
  const lines = wantedLines(cart.lines);
  return useQuery({
    queryKey: ['cart-quote', lines],
    queryFn: () =>
      api.post<ShopQuote>('/orders/quote', { lines }).catch((error: unknown) => {
        cutShortLines(error);
        throw error;
      }),
    enabled: lines.length > 0 && !cart.sent,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: MINUTE_MS,
  });
}

async function sendOnce(wanted: NewOrder): Promise<Order> {
  const earlier = savedCart().sent;
  const sent = earlier ?? { key: randomUUID(), order: wanted };
  changeCart({ sent });
  try {
    const order = await api.post<Order>('/orders', sent.order, {
      headers: { [IDEMPOTENCY_HEADER]: sent.key },
    });
    completeSentOrder();
    return order;
  } catch (error) {
    // Being told to slow down says nothing about an earlier try.
    const isRefused =
      error instanceof RequestFailure && !error.isUnanswered && !(earlier && error.status === 429);
    if (isRefused) changeCart({ sent: undefined });
    cutShortLines(error);
    throw error;
  }
}

export type OrderSending = UseMutationResult<Order, Error, NewOrder>;

/** While an earlier order is unanswered, this asks for that one again instead. */
export const useSendOrder = (): OrderSending => useOrderChange(sendOnce);
