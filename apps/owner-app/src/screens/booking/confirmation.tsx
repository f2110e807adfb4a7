import { rupeeText } from '@pet-clinic/contracts/money';
import type { Visit } from '@pet-clinic/contracts/visits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/foundation/screen';
import { VisitReminderSwitch } from '@/components/reminders/visit-reminder-switch';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RoundIcon } from '@/components/ui/round-icon';
import { ChangeDeadline } from '@/components/visits/change-deadline';
import { VisitReference } from '@/components/visits/visit-reference';
import { VisitSummary } from '@/components/visits/visit-summary';
import { space } from '@/design/tokens';

export function Confirmation({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const isPaid = visit.paymentState === 'paid';
  return (
    <Screen
      title={t('booking.confirmed.title')}
      subtitle={t('booking.confirmed.message', { pet: visit.petName })}
      onBack={null}
      footer={
        <>
          <Button label={t('common.done')} onPress={() => router.dismissTo('/')} />
          <Button
            variant="plain"
            label={t('booking.confirmed.details')}
            onPress={() => router.replace(`/appointments/${visit.id}`)}
          />
        </>
      }
    >
      <Card style={styles.ticket}>
        <RoundIcon name="check" tint="success" size={72} />
        <VisitReference centered reference={visit.reference} />
        {visit.amountPaise > 0 && (
          <View>
            <Badge
              tint={isPaid ? 'success' : 'neutral'}
              label={t(isPaid ? 'booking.confirmed.paid' : 'booking.confirmed.due', {
                amount: rupeeText(visit.amountPaise),
              })}
            />
          </View>
        )}
      </Card>
      <VisitSummary visit={visit} />
      <VisitReminderSwitch visitId={visit.id} />
      <ChangeDeadline start={visit.start} />
    </Screen>
  );
}

const styles = StyleSheet.create({ ticket: { alignItems: 'center', paddingVertical: space.xl } });
