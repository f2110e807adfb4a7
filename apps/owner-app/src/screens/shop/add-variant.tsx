import type { Product, Variant } from '@pet-clinic/contracts/catalogue';
import type { ReactElement } from 'react';

import { AddToCart } from '@/components/cart/add-to-cart';

export function AddVariant({ product, variant }: { product: Product; variant: Variant }): ReactElement {
  return <AddToCart sku={variant.sku} name={`${product.name}, ${variant.label}`} stock={variant.stock} />;
}
