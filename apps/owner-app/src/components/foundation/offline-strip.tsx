import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/design/theme';
import { space } from '@/design/tokens';
import { useOnline } from '@/hooks/use-online';

export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={styles.strip}>
      <Icon name="offline" size={18} color="warning" />
      <Text variant="label" color="warning">
        {t('common.offline.title')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.warningTint,
  },
}));
