import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClinicContact } from './clinic-contact';
import { ClinicServices } from './clinic-services';
import { WeekHours } from './week-hours';
import { Placeholder } from '@/components/foundation/placeholder';
import { QueryView } from '@/components/foundation/query-view';
import { Screen } from '@/components/foundation/screen';
import { Button } from '@/components/ui/button';
import { useNow } from '@/hooks/use-now';
import { openBookingStep } from '@/screens/booking/booking-plan';
import { useClinics } from '@/services/clinics';

export function ClinicScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const clinics = useClinics();
  const clinic = clinics.data?.find((each) => each.id === id);

  if (!clinic)
    return (
      <Screen title={t('clinics.detail.title')}>
        <QueryView query={clinics}>
          {() => (
            <Placeholder
              icon="clinic"
              title={t('clinics.detail.missing')}
              message={t('clinics.detail.missingHint')}
              action={{ label: t('clinics.detail.seeAll'), onPress: () => router.dismissTo('/clinics') }}
            />
          )}
        </QueryView>
      </Screen>
    );

  return (
    <Screen
      title={clinic.name}
      onRefresh={clinics.refetch}
      footer={
        <Button
          needsNetwork
          label={t('clinics.detail.book')}
          onPress={() => openBookingStep({ clinicId: id })}
        />
      }
    >
      <ClinicContact clinic={clinic} now={now} />
      <WeekHours clinic={clinic} now={now} />
      <ClinicServices clinic={clinic} />
    </Screen>
  );
}
