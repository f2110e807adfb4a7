import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { GlyphName } from '@/design/icons';
import { openSystemSettings } from '@/device/system-settings';

interface Props {
  title: string;
  /** What the permission is for. */
  message: string;
  icon?: GlyphName;
}

/** Explains a denied permission, and leads to where it can be allowed. */
export function PermissionNotice({ title, message, icon }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tint="warning"
      icon={icon}
      title={title}
      message={openSystemSettings ? message : `${message} ${t('common.browserSettings')}`}
    >
      {openSystemSettings && <Button compact label={t('common.openSettings')} onPress={openSystemSettings} />}
    </Notice>
  );
}
