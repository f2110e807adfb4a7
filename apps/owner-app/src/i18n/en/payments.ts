export const payments = {
  pay: 'Pay {{amount}}',
  retry: 'Retry payment of {{amount}}',
  paying: 'Taking your payment',
  held: 'Held for you: {{time}} left to pay',
  holdOver: 'The hold has run out. You can still pay if it is available.',
  checking: {
    title: 'Checking payment',
    message: "We are waiting for the bank's answer. You will not be charged twice.",
  },
  failed: { title: 'Payment failed', message: 'You have not been charged. Try again.' },
  refunded: {
    title: 'Payment refunded',
    message: 'This was no longer available when your payment arrived, so it has been refunded in full.',
  },
} as const;
