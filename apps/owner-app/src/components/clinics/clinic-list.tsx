import type { ServiceItem } from '@pet-clinic/contracts/clinics';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/foundation/query-view';
import { ScrollBody } from '@/components/foundation/scroll-body';
import { ListRow } from '@/components/ui/list-row';
import { useClinics } from '@/services/clinics';

interface Props {
  service: ServiceItem;
  lastUsedClinicId?: string;
  header?: ReactElement;
  onChoose: (clinicId: string, start?: string) => void;
}

/** The clinics that offer a service. It scrolls by itself, inside `<Screen scroll={false}>`. */
export function ClinicList({ service, header, onChoose }: Props): ReactElement {
  return (
    <ScrollBody>
      {header}
      <QueryView query={useClinics()}>
        {(clinics) =>
          clinics
            .filter((clinic) => clinic.services.includes(service.category))
            .map((clinic) => (
              <ListRow
                key={clinic.id}
                icon="clinic"
                title={clinic.name}
                subtitle={`${clinic.area}, ${clinic.city}`}
                onPress={() => onChoose(clinic.id)}
              />
            ))
        }
      </QueryView>
    </ScrollBody>
  );
}
