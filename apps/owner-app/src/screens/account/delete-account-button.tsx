import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/foundation/dialog';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space } from '@/design/tokens';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useDeleteAccount } from '@/services/session';

const CONSEQUENCES = [
  ['visits', 'refund'],
  ['files', 'records'],
  ['membership', 'membership'],
  ['invoices', 'invoice'],
] as const;

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { ask, dialog } = useConfirmation(useDeleteAccount());
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="delete"
        label={t('account.deletion.action')}
        needsNetwork
        onPress={ask}
      />
      <Dialog
        {...dialog}
        title={t('account.deletion.title')}
        message={t('account.deletion.message')}
        confirmLabel={t('account.deletion.confirm')}
        cancelLabel={t('account.deletion.keep')}
      >
        {/* A refusal takes the list's place, so that it is in view on a small phone. */}
        {!dialog.error &&
          CONSEQUENCES.map(([subject, icon]) => (
            <View key={subject} style={styles.line}>
              <Icon name={icon} />
              <Text variant="small" style={styles.words}>
                {t(`account.deletion.${subject}`)}
              </Text>
            </View>
          ))}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: space.md }, words: { flex: 1 } });
