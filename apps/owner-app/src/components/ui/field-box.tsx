import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/design/theme';
import { corner, MIN_TOUCH, space } from '@/design/tokens';

interface Props {
  children: ReactNode;
  invalid?: boolean;
  focused?: boolean;
}

/** The outlined box that every kind of input sits in. */
export function FieldBox({ children, invalid, focused }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: MIN_TOUCH,
    paddingHorizontal: space.md,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
