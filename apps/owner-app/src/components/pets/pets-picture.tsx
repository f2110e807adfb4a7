import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import dogAndCat from '@/design/dog-and-cat.svg';
import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';

export function PetsPicture(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.ground}>
      <Image
        source={dogAndCat}
        accessibilityLabel=""
        contentFit="contain"
        contentPosition="bottom"
        style={styles.picture}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { overflow: 'hidden', borderRadius: corner.card, backgroundColor: colors.brand },
  picture: { height: 160 },
}));
