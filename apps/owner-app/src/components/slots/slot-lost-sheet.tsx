import type { AlternativesQuery, ClinicStart } from '@pet-clinic/contracts/availability';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { clinicsNear } from './clinics-near';
import { QueryView } from '@/components/foundation/query-view';
import { Sheet } from '@/components/foundation/sheet';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { momentText } from '@/i18n/time-text';
import { failedWith } from '@/services/api/failure';
import { alternativesQuery } from '@/services/availability';
import { useClinics } from '@/services/clinics';

export const isSlotLost = (error: unknown): boolean => failedWith(error, 'slot_filled', 'slot_unavailable');

interface Props {
  error: unknown;
  wanted: AlternativesQuery;
  onTake: (alternative: ClinicStart) => void;
  onSeeAll: () => void;
  onClose: () => void;
}

/** After a lost race: the nearest times at the same clinic, and the same time at clinics nearby. */
export function SlotLostSheet({ error, wanted, onTake, onSeeAll, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const alternatives = useQuery(alternativesQuery(wanted));
  const clinics = useClinics().data ?? [];
  const clinic = clinics.find(({ id }) => id === wanted.clinicId);

  return (
    <Sheet
      visible
      title={t(failedWith(error, 'slot_filled') ? 'booking.filled.title' : 'booking.filled.goneTitle')}
      onClose={onClose}
      footer={<Button variant="outline" label={t('booking.filled.seeAll')} onPress={onSeeAll} />}
    >
      <QueryView query={alternatives} skeletonRows={2}>
        {({ sameClinic, sameTime }) => {
          const withRoom = clinics.filter(({ id }) => sameTime.some(({ clinicId }) => clinicId === id));
          const nearby = clinic ? clinicsNear(clinic, withRoom) : [];
          return (
            <>
              <Text color="muted">
                {t(sameClinic.length + nearby.length > 0 ? 'booking.filled.message' : 'booking.filled.none')}
              </Text>
              {clinic && sameClinic.length > 0 && (
                <Text variant="label" heading={3}>
                  {t('booking.filled.sameClinic', { clinic: clinic.name })}
                </Text>
              )}
              <ChipRow wrap>
                {sameClinic.map((other) => (
                  <Chip
                    key={other.start}
                    label={momentText(other.start, now)}
                    onPress={() => onTake(other)}
                  />
                ))}
              </ChipRow>
              {nearby.length > 0 && (
                <Text variant="label" heading={3}>
                  {t('booking.filled.sameTime', { time: momentText(wanted.start, now) })}
                </Text>
              )}
              {nearby.map((other) => (
                <ListRow
                  key={other.id}
                  icon="place"
                  title={other.name}
                  subtitle={`${other.area}, ${other.city}`}
                  onPress={() => onTake({ clinicId: other.id, start: wanted.start })}
                />
              ))}
            </>
          );
        }}
      </QueryView>
    </Sheet>
  );
}
