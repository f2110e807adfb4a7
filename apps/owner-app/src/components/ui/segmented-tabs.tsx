import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';
import { themedStyles } from '@/design/theme';
import { MIN_TOUCH, space } from '@/design/tokens';
import { useLargeText } from '@/hooks/use-large-text';

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const rail = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});
  const chosenLeft = lefts[value] ?? 0;

  // On a narrow phone the tabs overflow, so the chosen one comes into view, with room to tap the one before.
  useEffect(() => {
    rail.current?.scrollTo({ x: Math.max(0, chosenLeft - MIN_TOUCH) });
  }, [chosenLeft]);

  return (
    <ScrollView
      ref={rail}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.grow}
    >
      <View role="tablist" aria-label={label} style={[styles.grow, styles.tabs]}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={option.value === value}
            onLayout={({ nativeEvent: { layout } }) =>
              setLefts((known) => ({ ...known, [option.value]: layout.x }))
            }
            onPress={() => onChange(option.value)}
            style={[styles.tab, isLargeText && styles.roomyTab, option.value === value && styles.chosen]}
          >
            <Text variant="label" color={option.value === value ? 'primary' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.hairline },
  grow: { flexGrow: 1 },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  roomyTab: { paddingHorizontal: space.md },
  chosen: { borderColor: colors.primary },
}));
