import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/foundation/query-fallback';
import { Screen } from '@/components/foundation/screen';
import { leaveScreen } from '@/components/foundation/title-bar';
import { NameAndCityForm } from '@/components/profile/name-and-city-form';
import { useOwner } from '@/services/profile';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const owner = useOwner();
  const title = t('account.edit');
  return owner.data ? (
    <NameAndCityForm title={title} owner={owner.data} submitLabel={t('common.save')} onSaved={leaveScreen} />
  ) : (
    <Screen title={title}>
      <QueryFallback query={owner} skeletonRows={2} />
    </Screen>
  );
}
