import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBookingDraft } from './booking-draft';
import { Card } from '@/components/ui/card';
import { OptionRow } from '@/components/ui/option-row';

const WAYS = [
  { payMode: 'clinic', word: 'payAtClinic' },
  { payMode: 'online', word: 'payOnline' },
] as const;

export function PayModeChoice(): ReactElement {
  const { t } = useTranslation();
  const chosen = useBookingDraft((draft) => draft.payMode);
  return (
    <View role="radiogroup" aria-label={t('booking.review.payment')}>
      <Card rows>
        {WAYS.map(({ payMode, word }) => (
          <OptionRow
            key={payMode}
            title={t(`booking.review.${word}`)}
            subtitle={t(`booking.review.${word}Hint`)}
            selected={payMode === chosen}
            onPress={() => useBookingDraft.setState({ payMode })}
          />
        ))}
      </Card>
    </View>
  );
}
