import type { Visit } from '@pet-clinic/contracts/visits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VisitActions } from './visit-actions';
import { VisitHistory } from './visit-history';
import { VisitNotices } from './visit-notices';
import { Screen } from '@/components/foundation/screen';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { ChangeDeadline } from '@/components/visits/change-deadline';
import { VisitPrice } from '@/components/visits/visit-price';
import { VisitReference } from '@/components/visits/visit-reference';
import { VisitStatus } from '@/components/visits/visit-status';
import { VisitSummary } from '@/components/visits/visit-summary';
import { WithVisit } from '@/components/visits/with-visit';
import { space } from '@/design/tokens';
import { refreshQueries } from '@/services/api/query-client';
import { VISITS_KEY } from '@/services/visits';

export function VisitScreen(): ReactElement {
  const { t } = useTranslation();

  function totalLabel({ paymentState, payMode, status }: Visit): string | undefined {
    if (paymentState === 'paid') return t('visits.money.paid');
    return payMode === 'clinic' && status === 'confirmed' ? t('visits.money.atClinic') : undefined;
  }

  return (
    <WithVisit>
      {(visit) => (
        <Screen
          title={t('visits.title')}
          footer={<VisitActions visit={visit} />}
          onRefresh={() => refreshQueries(VISITS_KEY)}
        >
          <View style={styles.heading}>
            <VisitReference reference={visit.reference} />
            <View>
              <VisitStatus visit={visit} />
            </View>
          </View>
          <VisitNotices visit={visit} />
          <VisitSummary
            visit={visit}
            clinicAction={
              <IconButton
                icon="directions"
                color="primary"
                label={t('visits.aboutClinic')}
                onPress={() => router.push(`/clinics/${visit.clinicId}`)}
              />
            }
          />
          {visit.notes ? (
            <Card style={styles.notes}>
              <Text variant="strong" heading={2}>
                {t('visits.notes')}
              </Text>
              <Text color="muted">{visit.notes}</Text>
            </Card>
          ) : null}
          <VisitPrice serviceName={visit.serviceName} quote={visit} totalLabel={totalLabel(visit)} />
          <VisitHistory steps={visit.history} />
          {visit.status === 'confirmed' && <ChangeDeadline start={visit.start} />}
        </Screen>
      )}
    </WithVisit>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  notes: { gap: space.xs },
});
