import type { Address } from '@pet-clinic/contracts/delivery';

export const addressText = ({ line1, city, pincode }: Address): string => `${line1}, ${city} ${pincode}`;
