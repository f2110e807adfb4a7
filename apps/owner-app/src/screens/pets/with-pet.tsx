import type { Pet } from '@pet-clinic/contracts/pets';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '@/components/foundation/placeholder';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { usePet } from '@/services/pets';

interface Props {
  /** In place of the route's `id`. */
  id?: string;
  children: (pet: Pet) => ReactElement;
}

/** Draws a screen about the pet that the route names, once that pet is known. */
export function WithPet({ id, children }: Props): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const query = usePet(id ?? params.id);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('pets.profile')}>
      {query.data === null && !query.isFetching ? (
        <Placeholder icon="paw" title={t('pets.missing.title')} message={t('pets.missing.message')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
