import { SERVICE_CATEGORIES } from '@pet-clinic/contracts/clinics';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClinicList } from '@/components/clinics/clinic-list';
import { EmergencyButton } from '@/components/clinics/emergency-button';
import { Screen } from '@/components/foundation/screen';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { openBookingStep } from '@/screens/booking/booking-plan';
import { useServiceItems } from '@/services/clinics';
import { useLastUsedClinicId } from '@/services/visits';

// The colon keeps these apart from service ids, which cannot hold one.
const wholeCategory = (category: string): string => `category:${category}`;

export function FinderScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServiceItems().data ?? [];
  const lastUsedClinicId = useLastUsedClinicId();
  const [wanted, setWanted] = useState<string>();
  const service = services.find(({ id }) => id === wanted);
  const options = SERVICE_CATEGORIES.flatMap((category) => [
    {
      value: wholeCategory(category),
      title: t('clinics.filter.wholeCategory', { category: t(`common.category.${category}`) }),
      icon: category,
    },
    ...services
      .filter((each) => each.category === category)
      .map(({ id, name }) => ({ value: id, title: name })),
  ]);

  return (
    <Screen isTab scroll={false} title={t('common.tabs.clinics')}>
      <ClinicList
        header={<EmergencyButton />}
        service={service}
        category={SERVICE_CATEGORIES.find((category) => wholeCategory(category) === wanted)}
        lastUsedClinicId={lastUsedClinicId}
        extraFilter={{
          chip: (
            <ChoiceChip
              title={t('clinics.filter.service')}
              anyLabel={t('clinics.filter.anyService')}
              options={options}
              value={wanted}
              onChange={setWanted}
            />
          ),
          clear: () => setWanted(undefined),
        }}
        onChoose={(clinicId, start) =>
          start
            ? openBookingStep({ serviceItemId: service?.id, clinicId, start })
            : router.push({ pathname: '/clinics/[id]', params: { id: clinicId } })
        }
      />
    </Screen>
  );
}
