import { rupeeText } from '@pet-clinic/contracts/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from './divider';
import { Text } from './text';
import { space } from '@/design/tokens';

export interface PriceLine {
  label: string;
  /** Negative for a saving, which is shown in green. */
  paise: number;
  /** In place of the amount, such as "Free". */
  text?: string;
}

interface Props {
  lines: readonly PriceLine[];
  totalPaise: number;
  totalLabel?: string;
}

export function PriceBreakdown({ lines, totalPaise, totalLabel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.lines}>
      {lines.map(({ label, paise, text }, index) => (
        <View key={index} accessible style={styles.line}>
          <Text variant="small" color={paise < 0 ? 'success' : 'muted'} style={styles.label}>
            {label}
          </Text>
          <Text variant="label" color={paise < 0 ? 'success' : 'ink'}>
            {text ?? rupeeText(paise)}
          </Text>
        </View>
      ))}
      <Divider />
      <View accessible testID="price-total" style={styles.line}>
        <Text variant="strong" style={styles.label}>
          {totalLabel ?? t('common.total')}
        </Text>
        <Text variant="title">{rupeeText(totalPaise)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
});
