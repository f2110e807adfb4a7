import { type Clinic, SERVICE_CATEGORIES } from '@pet-clinic/contracts/clinics';
import { rupeeText } from '@pet-clinic/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/foundation/query-view';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { CATEGORY_TINTS } from '@/components/visits/visit-facts';
import { openBookingStep } from '@/screens/booking/booking-plan';
import { useServiceItems } from '@/services/clinics';

export function ClinicServices({ clinic }: { clinic: Clinic }): ReactElement {
  const { t } = useTranslation();
  const offered = SERVICE_CATEGORIES.filter((category) => clinic.services.includes(category));
  return (
    <>
      <SectionTitle title={t('clinics.detail.services')} />
      <QueryView query={useServiceItems()}>
        {(services) => (
          <Card rows>
            {offered
              .flatMap((category) => services.filter((service) => service.category === category))
              .map(({ id, name, category, pricePaise, durationMin }) => (
                <ListRow
                  key={id}
                  icon={category}
                  tint={CATEGORY_TINTS[category]}
                  title={name}
                  subtitle={t('clinics.detail.serviceFacts', {
                    price: rupeeText(pricePaise),
                    count: durationMin,
                  })}
                  onPress={() => openBookingStep({ serviceItemId: id, clinicId: clinic.id })}
                />
              ))}
          </Card>
        )}
      </QueryView>
    </>
  );
}
