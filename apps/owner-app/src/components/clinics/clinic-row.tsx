import type { Clinic } from '@pet-clinic/contracts/clinics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClinicBadges } from './clinic-badges';
import { openingText, placeText } from './clinic-facts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/design/theme';
import { corner, MIN_TOUCH, space } from '@/design/tokens';
import type { Fix } from '@/device/location';
import { momentText } from '@/i18n/time-text';

interface Props {
  clinic: Clinic;
  now: number;
  position?: Fix;
  isLastUsed: boolean;
  /** Each clinic's earliest free start, once a service is chosen and they have loaded. */
  starts?: Map<string, string>;
  /** Keeps the earliest start's place, so that its arrival moves no row under the owner's thumb. */
  isLoadingStarts: boolean;
  onChoose: (clinicId: string, start?: string) => void;
}

export function ClinicRow({
  clinic,
  now,
  position,
  isLastUsed,
  starts,
  isLoadingStarts,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const place = placeText(clinic, position);
  const services = clinic.services.map((category) => t(`common.category.${category}`)).join(' · ');
  const marks = [clinic.emergency24x7 && t('clinics.allHours'), isLastUsed && t('clinics.lastUsed')];
  const start = starts?.get(clinic.id);
  const when = start && momentText(start, now);
  return (
    <Card style={styles.card}>
      <Touchable
        label={[clinic.name, place, openingText(clinic, now), ...marks, services].filter(Boolean).join(', ')}
        onPress={() => onChoose(clinic.id)}
        style={styles.facts}
      >
        <ListRow icon="clinic" title={clinic.name} subtitle={place} trailing={<Icon name="chevronRight" />} />
        <ClinicBadges clinic={clinic} now={now} isLastUsed={isLastUsed} />
        <Text variant="caption" color="muted">
          {services}
        </Text>
      </Touchable>
      {isLoadingStarts && <View style={styles.startToCome} />}
      {when ? (
        <Button
          compact
          variant="tonal"
          icon="bolt"
          label={t('clinics.earliest', { when })}
          accessibilityLabel={t('clinics.earliestAt', { name: clinic.name, when })}
          onPress={() => onChoose(clinic.id, start)}
        />
      ) : (
        starts && (
          <Text variant="small" color="muted">
            {t('clinics.noStart')}
          </Text>
        )
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingTop: space.sm },
  facts: { gap: space.sm },
  startToCome: { height: MIN_TOUCH, borderRadius: corner.control, backgroundColor: colors.neutralTint },
}));
