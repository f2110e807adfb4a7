import type { HealthRecord } from '@pet-clinic/contracts/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RecordBadges } from './record-badges';
import { doseText, originText, RECORD_ICONS, typeAndDateText } from './record-facts';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { space } from '@/design/tokens';

export function RecordCard({ record }: { record: HealthRecord }): ReactElement {
  const subtitle = typeAndDateText(record);
  return (
    <Card
      rows
      style={styles.card}
      label={[record.title, subtitle, originText(record), doseText(record)].filter(Boolean).join(', ')}
      onPress={() => router.push(`/records/${record.id}`)}
    >
      <ListRow
        icon={RECORD_ICONS[record.type]}
        title={record.title}
        subtitle={subtitle}
        trailing={<Icon name="chevronRight" />}
      />
      <RecordBadges record={record} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.lg } });
