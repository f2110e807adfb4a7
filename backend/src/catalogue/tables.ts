import type { CollectionPush, ProductPush } from '@pet-clinic/contracts/catalogue-push';
import type { Generated } from 'kysely';

declare module '../common/database/tables' {
  interface Tables {
    products: Omit<ProductPush, 'variants'> & {
      id: string;
      arrival: Generated<number>;
      lowestPaise: number;
      terms: string;
    };
    variants: {
      sku: string;
      productId: string;
      label: string;
      pricePaise: number;
      mrpPaise: number;
      onShelf: number;
      retired: boolean;
    };
    collections: CollectionPush & { id: string };
  }
}
