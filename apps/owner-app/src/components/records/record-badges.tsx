import type { HealthRecord } from '@pet-clinic/contracts/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { doseText, originText } from './record-facts';
import { Badge } from '@/components/ui/badge';
import { space } from '@/design/tokens';

export function RecordBadges({ record }: { record: HealthRecord }): ReactElement {
  const dose = doseText(record);
  return (
    <View style={styles.badges}>
      <Badge icon={record.source === 'clinic' ? 'clinic' : 'person'} label={originText(record)} />
      {dose !== '' && <Badge icon="vaccination" tint="primary" label={dose} />}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs } });
