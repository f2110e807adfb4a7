import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './overlay';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/design/theme';
import { corner, MAX_CONTENT_WIDTH, space } from '@/design/tokens';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet for a short choice. Its content scrolls; its footer stays. */
export function Sheet({ visible, title, onClose, children, footer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose} style={styles.atBottom}>
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Text variant="title" heading={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.content}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  atBottom: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.md,
  },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
}));
