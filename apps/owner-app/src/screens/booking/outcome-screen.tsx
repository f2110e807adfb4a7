import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Confirmation } from './confirmation';
import { HoldPayment } from './hold-payment';
import { awaitsPayment } from '@/components/visits/visit-facts';
import { WithVisit } from '@/components/visits/with-visit';
import { useNow } from '@/hooks/use-now';

/** Where booking ends: the payment while one is due, and then the confirmation. */
export function OutcomeScreen(): ReactElement {
  const now = useNow();
  return (
    <WithVisit>
      {(visit) => {
        if (visit.status === 'confirmed') return <Confirmation visit={visit} />;
        return awaitsPayment(visit, now) ? (
          <HoldPayment visit={visit} />
        ) : (
          <Redirect href={`/appointments/${visit.id}`} />
        );
      }}
    </WithVisit>
  );
}
