import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/foundation/screen';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';

const STEPS = [1, 2, 3, 4, 5] as const;

type Props = ComponentProps<typeof Screen> & { step: (typeof STEPS)[number] };

export function StepFrame({ step, pinned, ...screen }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen
      {...screen}
      pinned={
        <>
          <View
            accessible
            role="progressbar"
            aria-label={t('booking.progress', { step, steps: STEPS.length })}
            aria-valuemin={0}
            aria-valuemax={STEPS.length}
            aria-valuenow={step}
            style={styles.track}
          >
            {STEPS.map((each) => (
              <View key={each} style={[styles.segment, each <= step && styles.reached]} />
            ))}
          </View>
          {pinned}
        </>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 4, borderRadius: corner.pill, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.button },
}));
