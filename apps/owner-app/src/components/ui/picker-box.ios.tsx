import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { FieldOpener } from './field-opener';
import type { PickerBoxProps } from './form-binding';
import { Sheet } from '@/components/foundation/sheet';
import { useColors } from '@/design/theme';

/** iOS draws a picker as a tall wheel, so it opens in a sheet. */
export function PickerBox({ label, options, value, onChange }: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <FieldOpener
        label={label}
        text={options.find((option) => option.value === value)?.label}
        icon="chevronDown"
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={label}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          itemStyle={{ color: colors.ink }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}
