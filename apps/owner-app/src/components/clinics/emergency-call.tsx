import type { Clinic } from '@pet-clinic/contracts/clinics';
import { emergencyOrder } from '@pet-clinic/contracts/emergency';
import { spacedMobile } from '@pet-clinic/contracts/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { citiesOf, openingText, placeText } from './clinic-facts';
import { Placeholder } from '@/components/foundation/placeholder';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { dial } from '@/device/dialer';
import type { Fix } from '@/device/location';
import { useNow } from '@/hooks/use-now';
import { useOwner } from '@/services/profile';

interface Props {
  clinics: Clinic[];
  position?: Fix;
}

export function EmergencyCall({ clinics, position }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const homeCity = useOwner().data?.city;
  const [choice, setChoice] = useState<{ city?: string; clinicId?: string }>();
  const [canCall, setCanCall] = useState(true);
  const city = choice ? choice.city : (homeCity ?? undefined);
  const order = emergencyOrder(clinics, now, { position, city });
  const turn = Math.max(
    0,
    order.findIndex(({ id }) => id === choice?.clinicId),
  );
  const [clinic, next] = order.slice(turn);

  const call = (called: Clinic, from = city): void => {
    setChoice({ city: from, clinicId: called.id });
    void dial(called.phone).then(setCanCall);
  };

  if (!clinic) {
    const byCity = citiesOf(clinics).flatMap((name) =>
      emergencyOrder(clinics, now, { city: name })
        .slice(0, 1)
        .map((first) => ({ name, first })),
    );
    if (byCity.length === 0)
      return (
        <Placeholder
          icon="emergency"
          tint="danger"
          title={t('clinics.emergency.nobody')}
          message={t('clinics.emergency.nobodyHint')}
        />
      );
    return (
      <>
        <Text color="muted">{t('clinics.emergency.askCity')}</Text>
        {byCity.map(({ name, first }) => (
          <ListRow
            key={name}
            icon="phone"
            tint="danger"
            title={name}
            subtitle={t('clinics.emergency.call', { name: first.name })}
            onPress={() => call(first, name)}
          />
        ))}
      </>
    );
  }

  const phone = spacedMobile(clinic.phone);
  return (
    <>
      <ListRow icon="clinic" tint="danger" title={clinic.name} subtitle={placeText(clinic, position)} />
      <Badge
        icon="clock"
        tint="success"
        label={clinic.emergency24x7 ? t('clinics.allHours') : openingText(clinic, now)}
      />
      <Text selectable color="muted">
        {canCall ? phone : t('visits.cannotCall', { phone })}
      </Text>
      <Button
        variant="danger"
        icon="phone"
        label={t('clinics.emergency.call', { name: clinic.name })}
        onPress={() => call(clinic)}
      />
      {next && (
        <Button
          variant="outline"
          label={t('clinics.emergency.next', { name: next.name })}
          onPress={() => call(next)}
        />
      )}
      {!position && (
        <Button variant="plain" label={t('clinics.emergency.otherCity')} onPress={() => setChoice({})} />
      )}
    </>
  );
}
