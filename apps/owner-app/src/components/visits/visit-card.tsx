import { indiaDate } from '@pet-clinic/contracts/india-time';
import type { Visit } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_TINTS, openVisit, visitLabel, visitTitle } from './visit-facts';
import { VisitStatus } from './visit-status';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { RoundIcon } from '@/components/ui/round-icon';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';
import { useNow } from '@/hooks/use-now';
import { dateText, momentText, timeText } from '@/i18n/time-text';

export function VisitCard({ visit }: { visit: Visit }): ReactElement {
  const now = useNow();
  const date = indiaDate(visit.start);
  const isEarlierYear = date.slice(0, 4) < indiaDate(now).slice(0, 4);
  return (
    <Card label={visitLabel(visit)} onPress={() => openVisit(visit)}>
      <View style={styles.row}>
        <RoundIcon name={visit.category} tint={CATEGORY_TINTS[visit.category]} />
        <View style={styles.fill}>
          <Text variant="strong">{visitTitle(visit)}</Text>
          <Text variant="small" color="muted">
            {visit.clinicName}
          </Text>
        </View>
      </View>
      <Divider />
      <View style={[styles.row, styles.foot]}>
        <Text variant="label">
          {isEarlierYear ? `${dateText(date)}, ${timeText(visit.start)}` : momentText(visit.start, now)}
        </Text>
        <VisitStatus visit={visit} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  foot: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xs },
  fill: { flex: 1 },
});
