import type { VisitStep } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { momentText } from '@/i18n/time-text';

export function VisitHistory({ steps }: { steps: VisitStep[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <Text variant="strong" heading={2}>
        {t('visits.history.title')}
      </Text>
      <View>
        {steps.map(({ event, at, fromStart, fromClinicName }, index) => {
          const isLatest = index === steps.length - 1;
          return (
            <View key={index} accessible style={styles.step}>
              <View style={styles.rail}>
                <View style={[styles.dot, isLatest && styles.latestDot]} />
                {!isLatest && <View style={styles.line} />}
              </View>
              <View style={[styles.words, !isLatest && styles.spaced]}>
                <Text variant="label">{t(`visits.history.${event}`)}</Text>
                {fromStart ? (
                  <Text variant="small">
                    {t('visits.history.movedFrom', {
                      origin: [momentText(fromStart), fromClinicName].filter(Boolean).join(' · '),
                    })}
                  </Text>
                ) : null}
                <Text variant="small" color="muted">
                  {momentText(at)}
                </Text>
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
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
}));
