import type { Visit } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { openVisit, visitLabel, visitTitle } from '@/components/visits/visit-facts';
import { VisitStatus } from '@/components/visits/visit-status';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';
import { useNow } from '@/hooks/use-now';
import { momentText } from '@/i18n/time-text';

export function NextVisitCard({ visit }: { visit: Visit | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();

  if (!visit)
    return (
      <Card rows>
        <ListRow
          icon="calendar"
          tint="neutral"
          title={t('home.noVisits')}
          subtitle={t('home.noVisitsHint')}
        />
      </Card>
    );
  return (
    <Card
      label={`${t('home.next')}: ${visitLabel(visit)}`}
      onPress={() => openVisit(visit)}
      style={styles.card}
    >
      <View style={styles.top}>
        <Text variant="label" color="onBrandMuted">
          {t('home.next')}
        </Text>
        <VisitStatus visit={visit} />
      </View>
      <View>
        <Text variant="headline" color="onButton">
          {momentText(visit.start, now)}
        </Text>
        <Text color="onButton">{visitTitle(visit)}</Text>
      </View>
      <View style={styles.place}>
        <Icon name="place" size={18} color="onBrandMuted" />
        <Text variant="small" color="onBrandMuted" style={styles.fill}>
          {visit.clinicName}
        </Text>
        <Icon name="chevronRight" color="onBrandMuted" />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, borderColor: colors.brand, backgroundColor: colors.brand },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
}));
