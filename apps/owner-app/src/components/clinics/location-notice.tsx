import type { Clinic } from '@pet-clinic/contracts/clinics';
import { kmBetween, nearestFirst } from '@pet-clinic/contracts/distance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FAR_KM, kmText } from './clinic-facts';
import { PermissionNotice } from '@/components/foundation/permission-notice';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useWhereabouts } from '@/hooks/use-whereabouts';

/** Says why distances are missing or rough, and what would bring them. */
export function LocationNotice({ clinics }: { clinics: Clinic[] }): ReactElement | null {
  const { t } = useTranslation();
  const { state, position, locate } = useWhereabouts();

  if (position) {
    const [nearest] = nearestFirst(position, clinics);
    const km = nearest ? kmBetween(position, nearest) : 0;
    if (nearest && km > FAR_KM)
      return (
        <Notice
          tint="warning"
          icon="place"
          message={t('clinics.location.far', { km: kmText(km), city: nearest.city })}
        />
      );
    return position.isApproximate ? (
      <Notice icon="myLocation" message={t('clinics.location.approximate')} />
    ) : null;
  }
  if (state === 'checking' || state === 'located') return null;
  if (state === 'locating')
    return <Notice role="status" icon="myLocation" message={t('clinics.location.locating')} />;
  if (state === 'blocked')
    return (
      <PermissionNotice
        icon="locationOff"
        title={t('clinics.location.blockedTitle')}
        message={t('clinics.location.blocked')}
      />
    );
  return (
    <Notice
      icon={state === 'unasked' ? 'myLocation' : 'locationOff'}
      message={t(`clinics.location.${state}`)}
    >
      <Button compact label={t('clinics.location.use')} onPress={locate} />
    </Notice>
  );
}
