import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Notice } from './notice';
import { failureText } from '@/services/api/failure';

interface Props {
  /** Usually a mutation's `error`. Nothing is drawn without one. */
  error: unknown;
  onRetry?: () => void;
}

export function FailureNotice({ error, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Notice tint="danger" message={failureText(error)}>
      {onRetry && (
        <Button compact variant="danger" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
