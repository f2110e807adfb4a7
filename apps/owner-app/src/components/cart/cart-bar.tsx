import type { ReactElement } from 'react';

export function CartBar(): ReactElement | null {
  return null; // PLACEHOLDER
}
