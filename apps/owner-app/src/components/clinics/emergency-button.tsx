import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCall } from './emergency-call';
import { QueryView } from '@/components/foundation/query-view';
import { Sheet } from '@/components/foundation/sheet';
import { Button } from '@/components/ui/button';
import { useWhereabouts } from '@/hooks/use-whereabouts';
import { useClinics } from '@/services/clinics';

/** Loads the clinics and the position as soon as it is shown, so that the call waits for neither. */
export function EmergencyButton(): ReactElement {
  const { t } = useTranslation();
  const clinics = useClinics();
  const { position } = useWhereabouts();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="dangerOutline"
        icon="emergency"
        label={t('clinics.emergency.button')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('clinics.emergency.button')} onClose={() => setOpen(false)}>
        <QueryView query={clinics} skeletonRows={1}>
          {(loaded) => <EmergencyCall clinics={loaded} position={position} />}
        </QueryView>
      </Sheet>
    </>
  );
}
