import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/foundation/dialog';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useColors } from '@/design/theme';
import { space } from '@/design/tokens';
import { useOnline } from '@/hooks/use-online';
import { usePet } from '@/services/pets';
import { type QueuedUpload, removeUpload } from '@/services/upload-queue';
import { retryUpload, useUploadInFlight } from '@/services/upload-sender';

export function QueuedUploadCard({ upload }: { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isAsking, setAsking] = useState(false);
  const isSending = useUploadInFlight(({ id }) => id === upload.id);
  const petName = usePet(upload.petId).data?.name;
  const waiting = useOnline() ? 'willRetry' : 'offline';
  const {
    rejection,
    details: { title },
  } = upload;
  const status = t(`records.queue.${rejection ? 'rejected' : isSending ? 'sending' : waiting}`);

  return (
    <Card rows>
      <ListRow
        icon={rejection ? 'error' : 'cloudUpload'}
        tint={rejection ? 'danger' : 'warning'}
        title={title}
        subtitle={petName ? `${petName} · ${status}` : status}
        trailing={isSending && <ActivityIndicator aria-hidden color={colors.primary} />}
      />
      {rejection ? <Notice tint="danger" message={rejection} /> : null}
      {!isSending && (
        <View style={styles.actions}>
          <Button
            compact
            variant="plain"
            label={t('records.queue.discard')}
            accessibilityLabel={t('records.queue.discardNamed', { title })}
            onPress={() => setAsking(true)}
          />
          <Button
            compact
            variant="plain"
            icon="refresh"
            label={t('common.retry')}
            accessibilityLabel={t('records.queue.retryNamed', { title })}
            needsNetwork
            onPress={() => void retryUpload(upload)}
          />
        </View>
      )}
      <Dialog
        visible={isAsking && !isSending}
        title={t('records.queue.discardTitle')}
        message={t('records.queue.discardMessage', { title })}
        confirmLabel={t('records.queue.discard')}
        destructive
        onConfirm={() => void removeUpload(upload)}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
});
