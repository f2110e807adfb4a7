import type { Clinic } from '@pet-clinic/contracts/clinics';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClinicBadges } from '@/components/clinics/clinic-badges';
import { placeText } from '@/components/clinics/clinic-facts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { CallClinicButton } from '@/components/visits/call-clinic-button';
import { openDirections } from '@/device/directions';
import { useWhereabouts } from '@/hooks/use-whereabouts';

export function ClinicContact({ clinic, now }: { clinic: Clinic; now: number }): ReactElement {
  const { t } = useTranslation();
  const { position } = useWhereabouts();
  const [hasMaps, setHasMaps] = useState(true);
  return (
    <Card>
      <ListRow icon="place" title={placeText(clinic, position)} subtitle={clinic.address} />
      <ClinicBadges clinic={clinic} now={now} />
      {clinic.emergency24x7 && (
        <Text variant="small" color="muted">
          {t('clinics.detail.cover')}
        </Text>
      )}
      <CallClinicButton phone={clinic.phone} />
      <Button
        variant="outline"
        icon="directions"
        label={t('clinics.detail.directions')}
        onPress={() => openDirections(clinic).then(setHasMaps)}
      />
      {!hasMaps && <Notice role="alert" tint="warning" message={t('clinics.detail.noMaps')} />}
    </Card>
  );
}
