import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';
import { apiAddress } from '@/services/api/address';

interface Props {
  /** One of a product's `images`. */
  imageKey: string | null | undefined;
  /** Left out, it is as wide as its parent. It is always square. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decoration beside the product's name. A parcel shows until the picture loads, and when there is none. */
export function ProductPicture({ imageKey, size, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size ?? '100%' }, style]}>
      <Icon name="package" size={28} color="fieldOutline" />
      {imageKey ? (
        <Image
          source={apiAddress(`/media/${imageKey}`)}
          recyclingKey={imageKey}
          accessibilityLabel=""
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.control,
    backgroundColor: colors.neutralTint,
  },
}));
