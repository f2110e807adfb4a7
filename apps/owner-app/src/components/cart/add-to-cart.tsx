import { MAX_LINE_QTY } from '@pet-clinic/contracts/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { isCartFull, putInCart, qtyOf, useSavedCart } from '@/context/cart';
import { themedStyles } from '@/design/theme';
import { corner } from '@/design/tokens';

interface Props {
  sku: string;
  name: string;
  stock: number;
}

/** Add, which becomes a stepper once the item is in the cart. */
export function AddToCart({ sku, name, stock }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lines } = useSavedCart();
  const qty = qtyOf(lines, sku);
  const step = (by: number): void => putInCart({ sku, name, qty: qty + by });

  if (qty > 0) {
    return (
      <View style={styles.stepper}>
        <IconButton
          icon={qty > 1 ? 'minus' : 'delete'}
          color="primary"
          label={t(qty > 1 ? 'cart.fewer' : 'cart.remove', { name })}
          onPress={() => step(-1)}
        />
        <Text variant="strong" color="primary" aria-live="polite">
          {qty}
        </Text>
        <IconButton
          icon="add"
          color="primary"
          label={t('cart.more', { name })}
          disabled={qty >= Math.min(stock, MAX_LINE_QTY)}
          onPress={() => step(1)}
        />
      </View>
    );
  }
  const obstacle = stock === 0 ? 'soldOut' : isCartFull(lines) && 'full';
  return (
    <Button
      compact
      variant={obstacle ? 'outline' : 'primary'}
      label={obstacle ? t(`cart.${obstacle}`) : t('cart.add')}
      accessibilityLabel={obstacle ? undefined : t('cart.addNamed', { name })}
      disabled={Boolean(obstacle)}
      onPress={() => step(1)}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: corner.control,
    backgroundColor: colors.primaryTint,
  },
}));
