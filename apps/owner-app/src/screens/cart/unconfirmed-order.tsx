import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '@/components/foundation/placeholder';
import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import type { OrderSending } from '@/services/checkout';

interface Props {
  sending: OrderSending;
  onCheck: () => void;
}

/** Takes the cart's place while the answer to its order is lost. */
export function UnconfirmedOrder({ sending, onCheck }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('cart.title')}
      footer={
        <>
          <FailureNotice error={sending.error} />
          <Button
            label={t('cart.unconfirmed.action')}
            busy={sending.isPending}
            needsNetwork
            onPress={onCheck}
          />
        </>
      }
    >
      <Placeholder
        icon="warning"
        tint="warning"
        title={t('cart.unconfirmed.title')}
        message={t('cart.unconfirmed.message')}
      />
    </Screen>
  );
}
