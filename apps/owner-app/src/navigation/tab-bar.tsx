import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/design/theme';
import { corner, MAX_CONTENT_WIDTH, space } from '@/design/tokens';

const TABS = [
  { route: 'index', word: 'home', icon: 'home' },
  { route: 'clinics', word: 'clinics', icon: 'clinic' },
  { route: 'appointments', word: 'appointments', icon: 'calendar' },
  { route: 'shop', word: 'shop', icon: 'shop' },
  { route: 'account', word: 'account', icon: 'account' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, word, icon }) => {
          const isCurrent = route === current;
          const ink = isCurrent ? 'primary' : 'muted';
          return (
            <Touchable
              key={route}
              role="tab"
              label={t(`common.tabs.${word}`)}
              aria-selected={isCurrent}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View style={[styles.marker, isCurrent && styles.currentMarker]}>
                <Icon name={icon} size={24} color={ink} />
              </View>
              <Text variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${word}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 32,
    borderRadius: corner.pill,
  },
  currentMarker: { backgroundColor: colors.primaryTint },
}));
