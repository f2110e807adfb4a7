import { indiaDate } from '@pet-clinic/contracts/india-time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useNow } from '@/hooks/use-now';
import { dateText } from '@/i18n/time-text';
import { liveTerms, useMemberships } from '@/services/memberships';

export function MembershipRow(): ReactElement {
  const { t } = useTranslation();
  const today = indiaDate(useNow());
  const terms = useMemberships().data;
  const last = liveTerms(terms ?? [], today).at(-1);
  return (
    <ListRow
      icon="membership"
      tint="warning"
      title={t('membership.title')}
      subtitle={
        last ? t('account.memberUntil', { date: dateText(last.end) }) : terms && t('account.notMember')
      }
      onPress={() => router.push('/membership')}
    />
  );
}
