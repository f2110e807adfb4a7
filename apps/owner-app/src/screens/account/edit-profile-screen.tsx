import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/foundation/query-screen';
import { leaveScreen } from '@/components/foundation/title-bar';
import { NameAndCityForm } from '@/components/profile/name-and-city-form';
import { useOwner } from '@/services/profile';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('account.edit');
  return (
    <QueryScreen title={title} query={useOwner()}>
      {(owner) => (
        <NameAndCityForm title={title} owner={owner} submitLabel={t('common.save')} onSaved={leaveScreen} />
      )}
    </QueryScreen>
  );
}
