import type { Visit } from '@pet-clinic/contracts/visits';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { useVisit } from '@/services/visits';

/** Draws a screen about the visit that the route names, once that visit is known. */
export function WithVisit({ children }: { children: (visit: Visit) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const query = useVisit(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('visits.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
