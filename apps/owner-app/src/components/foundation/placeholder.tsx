import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RoundIcon } from '@/components/ui/round-icon';
import { Text } from '@/components/ui/text';
import type { GlyphName } from '@/design/icons';
import { space, type Tint } from '@/design/tokens';

export interface PlaceholderProps {
  icon: GlyphName;
  title: string;
  /** What to do next. */
  message: string;
  tint?: Tint;
  action?: { label: string; onPress: () => void; needsNetwork?: boolean };
}

/** Stands where content would be when it is empty, failed or out of reach. */
export function Placeholder({ icon, title, message, tint, action }: PlaceholderProps): ReactElement {
  return (
    <View style={styles.block}>
      <RoundIcon name={icon} tint={tint} size={72} />
      <View style={styles.words}>
        <Text variant="title" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xxl },
  words: { gap: space.xs, width: '100%', maxWidth: 360 },
});
