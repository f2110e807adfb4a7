import { indiaDate } from '@pet-clinic/contracts/india-time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlanCard } from './plan-card';
import { PurchaseBar } from './purchase-bar';
import { StandingCard } from './standing-card';
import { TestStoreSheet } from './test-store-sheet';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { useAccountId } from '@/context/session';
import { space } from '@/design/tokens';
import { useNow } from '@/hooks/use-now';
import { useMemberships, usePlans } from '@/services/memberships';

export function MembershipScreen(): ReactElement {
  const { t } = useTranslation();
  const accountId = useAccountId();
  const today = indiaDate(useNow());
  const plans = usePlans();
  const terms = useMemberships();
  const [chosenId, setChosenId] = useState<string>();

  if (!terms.data || !accountId) {
    return (
      <Screen title={t('membership.title')}>
        <QueryFallback query={terms} />
      </Screen>
    );
  }

  const [latestTerm] = terms.data;
  const chosen = plans.data?.find(({ id }) => id === (chosenId ?? latestTerm?.planId)) ?? plans.data?.[0];
  const heading = t(latestTerm ? 'membership.renewWith' : 'membership.plans');
  return (
    <Screen
      title={t('membership.title')}
      onRefresh={() => Promise.all([plans.refetch(), terms.refetch()])}
      footer={
        chosen && <PurchaseBar accountId={accountId} plan={chosen} latestTerm={latestTerm} today={today} />
      }
    >
      <StandingCard terms={terms.data} today={today} />
      <SectionTitle title={heading} />
      <QueryView
        query={plans}
        skeletonRows={2}
        empty={{
          icon: 'membership',
          title: t('membership.noPlans.title'),
          message: t('membership.noPlans.message'),
        }}
      >
        {(onSale) => (
          <View role="radiogroup" aria-label={heading} style={styles.plans}>
            {onSale.map((plan) => (
              <PlanCard
                key={plan.id}
                plan={plan}
                selected={plan === chosen}
                onPress={() => setChosenId(plan.id)}
              />
            ))}
          </View>
        )}
      </QueryView>
      <TestStoreSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({ plans: { gap: space.md } });
