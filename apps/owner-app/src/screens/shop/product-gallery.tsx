import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductPicture } from '@/components/shop/product-picture';
import { toggleState } from '@/components/ui/chip';
import { Touchable } from '@/components/ui/touchable';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';

export function ProductGallery({ images }: { images: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [shown, setShown] = useState(0);
  return (
    <View style={styles.gallery}>
      <View style={styles.main}>
        <ProductPicture imageKey={images[shown]} style={styles.rounded} />
      </View>
      {images.length > 1 && (
        <View style={styles.thumbnails}>
          {images.map((key, index) => (
            <Touchable
              key={index}
              label={t('shop.product.picture', { place: index + 1, total: images.length })}
              onPress={() => setShown(index)}
              style={[styles.thumbnail, index === shown && styles.current]}
              {...toggleState(index === shown)}
            >
              <ProductPicture imageKey={key} size={48} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  gallery: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  main: { flex: 1, maxWidth: 296 },
  rounded: { borderRadius: corner.card },
  thumbnails: { gap: space.xs },
  thumbnail: { borderWidth: 2, borderColor: 'transparent', borderRadius: corner.control + 2 },
  current: { borderColor: colors.primary },
}));
