import type { HealthRecord } from '@pet-clinic/contracts/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/foundation/query-screen';
import { useRecord } from '@/services/records';

/** Draws a screen about the record that the route names, once that record is known. */
export function WithRecord({ children }: { children: (record: HealthRecord) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const query = useRecord(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen
      title={t('records.one')}
      query={query}
      missing={{ icon: 'records', title: t('records.missing.title'), message: t('records.missing.message') }}
    >
      {children}
    </QueryScreen>
  );
}
