import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineStrip } from './offline-strip';
import { ScrollBody } from './scroll-body';
import { TitleBar, type TitleBarProps } from './title-bar';
import { themedStyles } from '@/design/theme';
import { MAX_CONTENT_WIDTH, space } from '@/design/tokens';

interface Props extends TitleBarProps {
  children?: ReactNode;
  /** Stays under the title while the content scrolls, as tabs or a search field do. */
  pinned?: ReactNode;
  /** The main action, in a bar fixed at the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list. It then gets no margins. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The frame of every screen. */
export function Screen({
  children,
  pinned,
  footer,
  scroll = true,
  onRefresh,
  ...titleBar
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = titleBar.isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.page, { paddingTop: insets.top }]}
    >
      <OfflineStrip />
      <View style={[styles.column, styles.fill, !footer && { paddingBottom: bottom }]}>
        <TitleBar {...titleBar} />
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        <View style={styles.fill}>
          {scroll ? <ScrollBody onRefresh={onRefresh}>{children}</ScrollBody> : children}
        </View>
      </View>
      {footer ? (
        <View style={[styles.bar, { paddingBottom: bottom }]}>
          <View style={[styles.column, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
