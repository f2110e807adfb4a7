import { SERVICE_CATEGORIES } from '@pet-clinic/contracts/clinics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BookingChoices, type BookingPlan, openBookingStep } from './booking-plan';
import { StepFrame } from './step-frame';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { CATEGORY_TINTS } from '@/components/visits/visit-facts';

interface Props {
  choices: BookingChoices;
  plan: BookingPlan;
}

export function TypeStep({ choices, plan: { pet, clinic } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StepFrame
      step={1}
      title={t('booking.type.title')}
      subtitle={[pet?.name, clinic?.name].filter(Boolean).join(' · ')}
    >
      {SERVICE_CATEGORIES.filter((category) => !clinic || clinic.services.includes(category)).map(
        (category) => (
          <Card key={category} rows>
            <ListRow
              icon={category}
              tint={CATEGORY_TINTS[category]}
              title={t(`common.category.${category}`)}
              subtitle={t(`booking.type.${category}`)}
              onPress={() => openBookingStep({ ...choices, category })}
            />
          </Card>
        ),
      )}
    </StepFrame>
  );
}
