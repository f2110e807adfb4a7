import type { ReactElement } from 'react';

export function AddToCart(props: { sku: string; name: string; stock: number }): ReactElement | null {
  void props;
  return null; // PLACEHOLDER
}
