import type { HealthRecord } from '@pet-clinic/contracts/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '@/components/foundation/placeholder';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { useRecord } from '@/services/records';

/** Draws a screen about the record that the route names, once that record is known. */
export function WithRecord({ children }: { children: (record: HealthRecord) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const query = useRecord(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('records.one')}>
      {query.data === null ? (
        <Placeholder
          icon="records"
          title={t('records.missing.title')}
          message={t('records.missing.message')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
