import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Text } from './text';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';

export interface TimelineStep {
  title: string;
  detail?: string;
  when?: string;
  /** Still to come, and drawn hollow. */
  isAhead?: boolean;
}

export function Timeline({ title, steps }: { title: string; steps: TimelineStep[] }): ReactElement {
  const styles = useStyles();
  const latest = steps.filter((step) => !step.isAhead).at(-1);
  return (
    <Card>
      <Text variant="strong" heading={2}>
        {title}
      </Text>
      <View>
        {steps.map((step, index) => {
          const isLast = index === steps.length - 1;
          return (
            <View key={index} accessible style={styles.step}>
              <View style={styles.rail}>
                <View
                  style={[styles.dot, step === latest && styles.latestDot, step.isAhead && styles.hollowDot]}
                />
                {!isLast && <View style={styles.line} />}
              </View>
              <View style={[styles.words, !isLast && styles.spaced]}>
                <Text variant={step.isAhead ? 'small' : 'label'} color={step.isAhead ? 'muted' : 'ink'}>
                  {step.title}
                </Text>
                {step.detail ? <Text variant="small">{step.detail}</Text> : null}
                {step.when ? (
                  <Text variant="small" color="muted">
                    {step.when}
                  </Text>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  dot: { width: 12, height: 12, borderRadius: corner.pill, backgroundColor: colors.outline },
  latestDot: { backgroundColor: colors.primary },
  hollowDot: { borderWidth: 2, borderColor: colors.outline, backgroundColor: colors.card },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
