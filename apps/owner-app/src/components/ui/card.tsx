import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from './touchable';
import { themedStyles } from '@/design/theme';
import { corner, softShadow, space } from '@/design/tokens';

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** For a card of ListRows, which bring their own height. */
  rows?: boolean;
} & (
  | { onPress: () => void; label: string; disabled?: boolean }
  | { onPress?: undefined; label?: undefined; disabled?: undefined }
);

/** With `onPress` the whole card is one button, so it must hold no other. */
export function Card({ children, style, rows, onPress, label, disabled }: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.card, rows && styles.rows, style];
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} disabled={disabled} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: softShadow.card,
  },
  rows: { gap: 0, paddingVertical: space.sm },
}));
