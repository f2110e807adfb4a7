import type { Address } from '@pet-clinic/contracts/delivery';
import { matchCity } from '@pet-clinic/contracts/places';

import { useSavedCart } from '@/context/cart';
import { useAddressList } from '@/services/addresses';
import { useDeliveryCities, useDeliveryOffer } from '@/services/delivery';
import { useOwner } from '@/services/profile';

interface Destination {
  /** The address chosen for the cart, or else the first. */
  address?: Address;
  /** Its pincode, or without an address the owner's city, once known to be outside the delivery area. */
  unservedPlace?: string;
}

export function useDestination(): Destination {
  const { addressId } = useSavedCart();
  const addresses = useAddressList().data;
  const address = addresses?.find(({ id }) => id === addressId) ?? addresses?.[0];
  const offer = useDeliveryOffer(address?.pincode).data;
  const cities = useDeliveryCities().data;
  const city = useOwner().data?.city;

  if (address) return { address, unservedPlace: offer?.served === false ? address.pincode : undefined };
  return { unservedPlace: addresses && cities && city && !matchCity(city, cities) ? city : undefined };
}
