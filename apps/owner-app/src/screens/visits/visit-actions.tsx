import { epochMs } from '@pet-clinic/contracts/india-time';
import { isChangeable, type Visit } from '@pet-clinic/contracts/visits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { CallClinicButton } from '@/components/visits/call-clinic-button';
import { CancelVisitButton } from '@/components/visits/cancel-visit-button';
import { awaitsPayment } from '@/components/visits/visit-facts';
import { space } from '@/design/tokens';
import { useNow } from '@/hooks/use-now';

export function VisitActions({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { id, petId, clinicId, serviceItemId, category } = visit;

  if (awaitsPayment(visit, now))
    return (
      <Button
        label={t('booking.hold.title')}
        needsNetwork
        onPress={() => router.replace(`/appointments/${id}/confirmation`)}
      />
    );
  if (visit.status !== 'confirmed' || epochMs(visit.end) <= now)
    return (
      <Button
        variant="tonal"
        icon="repeat"
        label={t('visits.bookAgain')}
        needsNetwork
        onPress={() =>
          router.push({ pathname: '/book', params: { category, serviceItemId, petId, clinicId } })
        }
      />
    );

  const isLocked = !visit.canChange || !isChangeable(visit.start, now);
  return (
    <>
      {isLocked && (
        <>
          <Text variant="small" color="muted" centered>
            {t('visits.tooLate')}
          </Text>
          <CallClinicButton phone={visit.clinicPhone} />
        </>
      )}
      <View style={styles.pair}>
        <CancelVisitButton
          visit={visit}
          label={t('visits.cancel.action')}
          disabled={isLocked}
          style={styles.half}
        />
        <Button
          label={t('visits.move.action')}
          disabled={isLocked}
          needsNetwork
          style={styles.half}
          onPress={() => router.push(`/appointments/${id}/reschedule`)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1 },
});
