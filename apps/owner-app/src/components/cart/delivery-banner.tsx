import type { ReactElement } from 'react';

export function DeliveryBanner(): ReactElement | null {
  return null; // PLACEHOLDER
}
