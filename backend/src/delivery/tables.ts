import type { Address } from '@pet-clinic/contracts/delivery';

declare module '../common/database/tables' {
  interface Tables {
    addresses: Address;
    servedPincodes: { pincode: string; city: string };
  }
}
