import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/design/tokens';

interface Props {
  children: ReactNode;
  /** Wraps onto more lines. Otherwise it scrolls sideways, out to the edges of the screen. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap }: Props): ReactElement {
  if (wrap) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  railContent: { gap: space.sm, paddingHorizontal: space.lg },
});
