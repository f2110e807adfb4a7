import type { ReactElement } from 'react';

import { UnservedNotice } from './unserved-notice';
import { useDestination } from '@/hooks/use-destination';

export function DeliveryBanner(): ReactElement | null {
  const { unservedPlace } = useDestination();
  return unservedPlace ? <UnservedNotice place={unservedPlace} /> : null;
}
