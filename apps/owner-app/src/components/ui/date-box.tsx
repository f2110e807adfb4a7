import { indiaDate } from '@pet-clinic/contracts/india-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from './button';
import { FieldOpener } from './field-opener';
import type { DateBoxProps } from './form-binding';
import { IconButton } from './icon-button';
import { Sheet } from '@/components/foundation/sheet';
import { serverNow } from '@/context/server-clock';
import { dateText } from '@/i18n/time-text';

// The system pickers work in the phone's zone, so a date goes in and comes out by its local parts.
const toLocal = (date: string | undefined): Date | undefined => (date ? parseISO(date) : undefined);
const fromLocal = (date: Date): string => format(date, 'yyyy-MM-dd');

export function DateBox({ label, value, onChange, min, max, clearable }: DateBoxProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Date>();
  const limits = { minimumDate: toLocal(min), maximumDate: toLocal(max) };

  function open(): void {
    const shown = parseISO(value || indiaDate(serverNow()));
    if (Platform.OS === 'ios') setDraft(shown);
    else
      DateTimePickerAndroid.open({
        ...limits,
        value: shown,
        onValueChange: (_, date) => onChange(fromLocal(date)),
      });
  }

  function keepDraft(date: Date): void {
    onChange(fromLocal(date));
    setDraft(undefined);
  }

  return (
    <>
      <FieldOpener label={label} text={value ? dateText(value) : undefined} icon="calendar" onPress={open} />
      {clearable && value !== '' && (
        <IconButton
          icon="close"
          color="muted"
          label={t('common.clear', { label })}
          onPress={() => onChange('')}
        />
      )}
      {draft && (
        <Sheet
          visible
          title={label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('common.done')} onPress={() => keepDraft(draft)} />}
        >
          <DateTimePicker
            {...limits}
            display="spinner"
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}
