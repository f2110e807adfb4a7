import { changeDeadline, isChangeable } from '@pet-clinic/contracts/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { momentText } from '@/i18n/time-text';

export function ChangeDeadline({ start }: { start: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!isChangeable(start, useNow())) return null;
  return (
    <Text variant="small" color="muted" centered>
      {t('visits.changeUntil', { deadline: momentText(changeDeadline(start)) })}
    </Text>
  );
}
