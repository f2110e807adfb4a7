import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';

import { ListRow } from './list-row';
import type { GlyphName } from '@/design/icons';
import { useColors } from '@/design/theme';

interface Props {
  label: string;
  hint?: string;
  icon?: GlyphName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ label, hint, icon, value, onChange, disabled }: Props): ReactElement {
  const colors = useColors();
  const webLook = Platform.OS === 'web' && {
    activeThumbColor: colors.onButton,
    style: { width: 48, height: 28, opacity: disabled ? 0.5 : 1 },
  };
  return (
    <ListRow
      title={label}
      subtitle={hint}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={12}
          trackColor={{ false: colors.fieldOutline, true: colors.button }}
          thumbColor={colors.onButton}
          {...webLook}
        />
      }
    />
  );
}
