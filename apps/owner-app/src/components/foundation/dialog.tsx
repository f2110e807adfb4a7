import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Overlay } from './overlay';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  busy?: boolean;
  needsNetwork?: boolean;
  /** Why the confirmed action failed; the dialog stays open to show it. */
  error?: unknown;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  busy,
  needsNetwork,
  error,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={() => busy || onCancel()} style={styles.centered}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="title" heading={2}>
          {title}
        </Text>
        <Text color="muted">{message}</Text>
        <FailureNotice error={error} />
        {children}
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            needsNetwork={needsNetwork}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            disabled={busy}
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  centered: { justifyContent: 'center', paddingHorizontal: space.xl },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: corner.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl },
  actions: { gap: space.sm, marginTop: space.sm },
}));
