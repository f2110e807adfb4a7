import { RECORD_TYPES, type RecordType } from '@pet-clinic/contracts/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';

interface Props {
  type: RecordType | undefined;
  onChange: (type: RecordType | undefined) => void;
}

export function TypeFilter({ type, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip label={t('common.all')} selected={!type} onPress={() => onChange(undefined)} />
      {RECORD_TYPES.map((option) => (
        <Chip
          key={option}
          label={t(`records.type.${option}`)}
          selected={option === type}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
