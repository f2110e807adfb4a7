import type { Clinic } from '@pet-clinic/contracts/clinics';
import { openStateAt } from '@pet-clinic/contracts/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openingText } from './clinic-facts';
import { Badge } from '@/components/ui/badge';
import { space } from '@/design/tokens';

interface Props {
  clinic: Clinic;
  now: number;
  isLastUsed?: boolean;
}

export function ClinicBadges({ clinic, now, isLastUsed }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      <Badge
        icon="clock"
        tint={openStateAt(clinic, now).isOpen ? 'success' : 'neutral'}
        label={openingText(clinic, now)}
      />
      {clinic.emergency24x7 && <Badge icon="emergency" tint="danger" label={t('clinics.allHours')} />}
      {isLastUsed && <Badge icon="history" tint="primary" label={t('clinics.lastUsed')} />}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });
