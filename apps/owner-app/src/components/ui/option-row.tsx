import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';
import type { GlyphName } from '@/design/icons';

interface Props {
  title: string;
  subtitle?: string;
  icon?: GlyphName;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
}

/** One of several choices, with a radio mark. */
export function OptionRow({ title, subtitle, icon, selected, onPress, disabled }: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={selected}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <Icon
            name={selected ? 'radioOn' : 'circle'}
            size={24}
            color={selected ? 'primary' : 'fieldOutline'}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
