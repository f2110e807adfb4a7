import type { Pet } from '@pet-clinic/contracts/pets';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/foundation/query-screen';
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
  return (
    <QueryScreen
      title={t('pets.profile')}
      query={query}
      missing={{ icon: 'paw', title: t('pets.missing.title'), message: t('pets.missing.message') }}
    >
      {children}
    </QueryScreen>
  );
}
