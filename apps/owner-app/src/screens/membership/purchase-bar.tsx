import { type Membership, nextTerm, type Plan } from '@pet-clinic/contracts/membership';
import { rupeeText } from '@pet-clinic/contracts/money';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { dateText } from '@/i18n/time-text';
import { failureText } from '@/services/api/failure';
import { useServerConfig } from '@/services/config';
import { buyPlan, dismissPurchaseOutcome, resumePurchase, usePurchaseState } from '@/services/plan-purchases';

interface Props {
  accountId: string;
  plan: Plan;
  latestTerm: Membership | undefined;
  today: string;
}

export function PurchaseBar({ accountId, plan, latestTerm, today }: Props): ReactElement {
  const { t } = useTranslation();
  const config = useServerConfig();
  const purchase = usePurchaseState();
  useEffect(() => dismissPurchaseOutcome, []);

  if (purchase.step === 'unconfirmed') {
    return (
      <>
        <Notice
          tint="warning"
          role="alert"
          title={t('membership.unconfirmed.title')}
          message={t('membership.unconfirmed.message', { reason: failureText(purchase.error) })}
        />
        <Button
          label={t('membership.unconfirmed.action')}
          needsNetwork
          onPress={() => resumePurchase(accountId)}
        />
      </>
    );
  }
  if (config.data?.membershipPurchase === false) {
    return <Notice title={t('membership.unavailable.title')} message={t('membership.unavailable.message')} />;
  }

  const { start, end } = nextTerm(today, latestTerm?.end, plan.durationDays);
  return (
    <>
      {!config.data && <FailureNotice error={config.error} onRetry={config.refetch} />}
      {purchase.step === 'refused' && <FailureNotice error={purchase.error} />}
      {purchase.step === 'failed' && (
        <Notice tint="danger" title={t('membership.failed.title')} message={t('membership.failed.message')} />
      )}
      {purchase.step === 'joined' && (
        <Notice
          tint="success"
          role="alert"
          title={t('membership.joined.title')}
          message={t('membership.joined.message', { date: dateText(purchase.term.end) })}
        />
      )}
      <Text variant="small" color="muted" centered>
        {t(latestTerm ? 'membership.adds' : 'membership.covers', {
          start: dateText(start),
          end: dateText(end),
        })}
      </Text>
      <Button
        label={t(latestTerm ? 'membership.renew' : 'membership.join', { price: rupeeText(plan.pricePaise) })}
        variant={start === today ? 'primary' : 'tonal'}
        busy={purchase.step === 'busy'}
        disabled={!config.data}
        needsNetwork
        onPress={() => buyPlan(accountId, plan.id)}
      />
    </>
  );
}
