import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/foundation/paged-list';
import { VisitCard } from '@/components/visits/visit-card';
import { useVisitsOfPet } from '@/services/visits';

export function PetVisits({ petId, header }: { petId: string; header?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useVisitsOfPet(petId)}
      header={header}
      renderItem={(visit) => <VisitCard visit={visit} />}
      empty={{ icon: 'calendar', title: t('visits.empty.pet.title'), message: t('visits.empty.pet.message') }}
    />
  );
}
