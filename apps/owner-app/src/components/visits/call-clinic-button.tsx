import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { dial } from '@/device/dialer';

export function CallClinicButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const [canCall, setCanCall] = useState(true);
  if (!canCall)
    return (
      <Text selectable variant="label">
        {t('visits.cannotCall', { phone })}
      </Text>
    );
  return (
    <Button
      variant="tonal"
      icon="phone"
      label={t('visits.call')}
      onPress={() => dial(phone).then(setCanCall)}
    />
  );
}
