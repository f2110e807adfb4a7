import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { space } from '@/design/tokens';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

export function SectionTitle({ title, action }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="strong" heading={2} style={styles.title}>
        {title}
      </Text>
      {action && <Button compact variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  // The touch target is taller than the line, and must not push the section apart.
  action: { marginVertical: -space.md, marginRight: -space.md },
});
