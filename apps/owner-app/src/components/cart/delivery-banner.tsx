import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addCartAddress, AddressSheet } from './address-sheet';
import { UnservedNotice } from './unserved-notice';
import { Button } from '@/components/ui/button';
import { useDestination } from '@/hooks/use-destination';

export function DeliveryBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { address, unservedPlace } = useDestination();
  const [isChoosing, setChoosing] = useState(false);
  if (!unservedPlace) return null;
  return (
    <>
      <UnservedNotice place={unservedPlace}>
        <Button
          compact
          variant="outline"
          label={t('cart.unserved.action')}
          needsNetwork={!address}
          onPress={address ? () => setChoosing(true) : addCartAddress}
        />
      </UnservedNotice>
      <AddressSheet visible={isChoosing} onClose={() => setChoosing(false)} />
    </>
  );
}
