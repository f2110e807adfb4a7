import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';

// The bar never scrolls away, so at the largest text sizes it would leave the content no room.
const MAX_TEXT_SCALE = 1.5;

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen: a large title, no Back, and the tab bar below it. */
  isTab?: boolean;
  /** In place of leaving the screen; `null` hides Back. */
  onBack?: (() => void) | null;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

/** Goes back, or to Home when the screen was opened by a link. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function TitleBar({
  title,
  subtitle,
  isTab,
  onBack = leaveScreen,
  actions,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const hasBack = !isTab && onBack !== null;
  return (
    <View style={[styles.bar, !hasBack && styles.withoutBack, !actions && styles.withoutActions]}>
      {hasBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
      <View style={styles.words}>
        <Text
          variant={hasBack ? 'title' : 'headline'}
          heading={1}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 64,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  withoutBack: { paddingLeft: space.lg },
  withoutActions: { paddingRight: space.lg },
  words: { flex: 1 },
});
