import { rupeeText } from '@pet-clinic/contracts/money';
import type { NewOrder, ShopQuote } from '@pet-clinic/contracts/orders';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addCartAddress } from '@/components/cart/address-sheet';
import { NoCheckoutNotice } from '@/components/cart/no-checkout-notice';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure-notice';
import { useSavedCart } from '@/context/cart';
import { useDestination } from '@/hooks/use-destination';
import { useOnline } from '@/hooks/use-online';
import { useAddressList } from '@/services/addresses';
import { RequestFailure } from '@/services/api/failure';
import { type OrderSending, wantedLines } from '@/services/checkout';
import { useLacksOnlinePayment } from '@/services/config';

interface Props {
  pricing: UseQueryResult<ShopQuote>;
  sending: OrderSending;
  onPay: (order: NewOrder) => void;
}

/** The next step towards paying, or what stands in its way. */
export function CheckoutButton({ pricing, sending: { error, isPending }, onPay }: Props): ReactElement {
  const { t } = useTranslation();
  const { address, unservedPlace } = useDestination();
  const { cuts } = useSavedCart();
  const hasNoAddress = useAddressList().data?.length === 0;
  const isUnavailable = useLacksOnlinePayment();
  const isOnline = useOnline();
  const quote = pricing.isPlaceholderData ? undefined : pricing.data;

  if (pricing.error && !quote && isOnline)
    return <FailureNotice error={pricing.error} onRetry={pricing.refetch} />;
  if (isUnavailable) return <NoCheckoutNotice />;
  if (hasNoAddress) {
    return <Button label={t('addresses.add')} needsNetwork onPress={addCartAddress} />;
  }

  // A refusal stays beside the button only for as long as the cart still shows its cause.
  const isOutdated =
    error instanceof RequestFailure &&
    {
      out_of_stock: cuts.length === 0,
      pincode_not_served: !unservedPlace,
      total_changed: error.problem?.totalPaise !== quote?.totalPaise,
    }[error.code];
  const order = quote &&
    address &&
    !unservedPlace && {
      addressId: address.id,
      lines: wantedLines(quote.lines),
      expectedTotalPaise: quote.totalPaise,
    };
  return (
    <>
      {!isOutdated && <FailureNotice error={error} />}
      <Button
        label={
          quote?.totalPaise ? t('payments.pay', { amount: rupeeText(quote.totalPaise) }) : t('cart.checkout')
        }
        busy={isPending}
        disabled={!order}
        needsNetwork
        onPress={() => order && onPay(order)}
      />
    </>
  );
}
