import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Touchable } from './touchable';
import type { GlyphName } from '@/design/icons';
import type { ColorName } from '@/design/tokens';
import { useOnline } from '@/hooks/use-online';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  needsNetwork?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  disabled,
  needsNetwork,
}: Props): ReactElement {
  const isOnline = useOnline();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || (needsNetwork && !isOnline)}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
