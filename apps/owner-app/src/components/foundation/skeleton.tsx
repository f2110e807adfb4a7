import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';

export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.rows}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={[styles.shape, styles.disc]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.long]} />
            <View style={[styles.shape, styles.short]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: space.sm },
  shape: { borderRadius: corner.pill, backgroundColor: colors.neutralTint },
  disc: { width: 44, height: 44 },
  long: { width: '70%', height: 14 },
  short: { width: '45%', height: 12 },
}));
