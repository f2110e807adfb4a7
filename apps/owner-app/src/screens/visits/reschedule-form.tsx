import type { ClinicStart } from '@pet-clinic/contracts/availability';
import { epochMs } from '@pet-clinic/contracts/india-time';
import { isChangeable, type Visit } from '@pet-clinic/contracts/visits';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClinicList } from '@/components/clinics/clinic-list';
import { Screen } from '@/components/foundation/screen';
import { isSlotLost, SlotLostSheet } from '@/components/slots/slot-lost-sheet';
import { SlotPicker } from '@/components/slots/slot-picker';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureNotice } from '@/components/ui/failure-notice';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useNow } from '@/hooks/use-now';
import { momentText } from '@/i18n/time-text';
import { useClinics, useServiceItems } from '@/services/clinics';
import { useMoveVisit } from '@/services/visits';

export function RescheduleForm({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const move = useMoveVisit(visit.id);
  const [{ clinicId, start }, setTarget] = useState<{ clinicId: string; start?: string }>({
    clinicId: visit.clinicId,
  });
  const [isChoosingClinic, setChoosingClinic] = useState(false);
  const service = useServiceItems().data?.find(({ id }) => id === visit.serviceItemId);
  const clinicName = useClinics().data?.find(({ id }) => id === clinicId)?.name ?? visit.clinicName;

  useAndroidBack(isChoosingClinic ? () => setChoosingClinic(false) : undefined);

  const diary = { clinicId, serviceItemId: visit.serviceItemId, movingId: visit.id };
  const isMoved =
    start !== undefined && (clinicId !== visit.clinicId || epochMs(start) !== epochMs(visit.start));
  const moveTo = (target: ClinicStart): void =>
    move.mutate(target, { onSuccess: () => router.dismissTo(`/appointments/${visit.id}`) });

  function choose(chosenClinicId: string, chosenStart?: string): void {
    move.reset();
    setTarget({ clinicId: chosenClinicId, start: chosenStart });
    setChoosingClinic(false);
  }

  function takeAlternative(other: ClinicStart): void {
    choose(other.clinicId, other.start);
    if (isChangeable(other.start, now)) moveTo(other);
  }

  if (isChoosingClinic && service)
    return (
      <Screen
        scroll={false}
        title={t('booking.clinic.title')}
        subtitle={visit.serviceName}
        onBack={() => setChoosingClinic(false)}
      >
        <ClinicList service={service} lastUsedClinicId={visit.clinicId} onChoose={choose} />
      </Screen>
    );

  return (
    <Screen
      scroll={false}
      title={t('visits.move.action')}
      subtitle={t('visits.move.current', { when: momentText(visit.start) })}
      pinned={
        <Card rows>
          <ListRow
            icon="place"
            title={clinicName}
            trailing={
              service && (
                <Button
                  compact
                  variant="plain"
                  label={t('common.change')}
                  accessibilityLabel={t('booking.review.changeClinic')}
                  onPress={() => setChoosingClinic(true)}
                />
              )
            }
          />
        </Card>
      }
      footer={
        <>
          {!isSlotLost(move.error) && <FailureNotice error={move.error} />}
          {isMoved && !isChangeable(start, now) && (
            <Notice tint="warning" message={t('visits.move.tooClose')} />
          )}
          <Button
            label={isMoved ? t('visits.move.confirm', { when: momentText(start) }) : t('visits.move.choose')}
            disabled={!isMoved}
            busy={move.isPending}
            needsNetwork
            onPress={() => start && moveTo({ clinicId, start })}
          />
        </>
      }
    >
      <SlotPicker
        key={clinicId}
        {...diary}
        category={visit.category}
        chosenStart={start}
        openOn={visit.start}
        onChoose={(chosen) => choose(clinicId, chosen)}
      />
      {isSlotLost(move.error) && start ? (
        <SlotLostSheet
          error={move.error}
          wanted={{ ...diary, start }}
          onTake={takeAlternative}
          onSeeAll={() => choose(clinicId)}
          onClose={() => choose(clinicId)}
        />
      ) : null}
    </Screen>
  );
}
