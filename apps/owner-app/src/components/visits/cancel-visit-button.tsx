import { rupeeText } from '@pet-clinic/contracts/money';
import type { Visit } from '@pet-clinic/contracts/visits';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { visitTitle } from './visit-facts';
import { Dialog } from '@/components/foundation/dialog';
import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/hooks/use-confirmation';
import { momentText } from '@/i18n/time-text';
import { useCancelVisit } from '@/services/visits';

type Props = { visit: Visit } & Pick<ComponentProps<typeof Button>, 'label' | 'disabled' | 'style'>;

export function CancelVisitButton({ visit, ...button }: Props): ReactElement {
  const { t } = useTranslation();
  const { ask, dialog } = useConfirmation(useCancelVisit(visit.id));
  const what = t('visits.cancel.message', { what: visitTitle(visit), when: momentText(visit.start) });
  const refund =
    visit.paymentState === 'paid' ? t('visits.cancel.refund', { amount: rupeeText(visit.amountPaise) }) : '';

  return (
    <>
      <Button {...button} variant="dangerOutline" needsNetwork onPress={ask} />
      <Dialog
        {...dialog}
        title={t('visits.cancel.title')}
        message={`${what} ${refund}`}
        confirmLabel={t('visits.cancel.confirm')}
        cancelLabel={t('visits.cancel.keep')}
      />
    </>
  );
}
