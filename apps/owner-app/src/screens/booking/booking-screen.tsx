import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type BookingChoices, planFrom } from './booking-plan';
import { ClinicStep } from './clinic-step';
import { PetStep } from './pet-step';
import { ReviewStep } from './review-step';
import { ServiceStep } from './service-step';
import { TimeStep } from './time-step';
import { TypeStep } from './type-step';
import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { useClinics, useServiceItems } from '@/services/clinics';
import { usePetList } from '@/services/pets';

/** Shows the first step that the address leaves unanswered. */
export function BookingScreen(): ReactElement {
  const { t } = useTranslation();
  const choices = useLocalSearchParams<BookingChoices>();
  const [services, clinics, pets] = [useServiceItems(), useClinics(), usePetList()];

  if (!services.data || !clinics.data || !pets.data) {
    const waitingFor = [services, clinics].find((query) => !query.data) ?? pets;
    return (
      <Screen title={t('booking.title')}>
        <QueryFallback query={waitingFor} />
      </Screen>
    );
  }

  const plan = planFrom(choices, { services: services.data, clinics: clinics.data, pets: pets.data });
  const { category, service, suitablePets, pet, clinic, start } = plan;
  if (!category) return <TypeStep choices={choices} plan={plan} />;
  if (!service) return <ServiceStep choices={choices} plan={plan} services={services.data} />;
  if (!pet)
    return (
      <PetStep choices={choices} service={service} pets={suitablePets} ownsPets={pets.data.length > 0} />
    );
  if (!clinic) return <ClinicStep service={service} pet={pet} pets={suitablePets} />;
  if (!start) return <TimeStep service={service} pet={pet} clinic={clinic} />;
  return <ReviewStep service={service} pet={pet} clinic={clinic} start={start} />;
}
