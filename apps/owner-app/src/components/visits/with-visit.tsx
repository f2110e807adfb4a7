import type { Visit } from '@pet-clinic/contracts/visits';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/foundation/query-screen';
import { useVisit } from '@/services/visits';

/** Draws a screen about the visit that the route names, once that visit is known. */
export function WithVisit({ children }: { children: (visit: Visit) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const query = useVisit(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('visits.title')} query={query}>
      {children}
    </QueryScreen>
  );
}
