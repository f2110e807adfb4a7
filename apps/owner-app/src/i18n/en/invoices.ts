export const invoices = {
  title: 'Invoices',
  one: 'Invoice',
  number: 'No. {{number}}',
  fileTitle: 'Invoice {{number}}',
  billedTo: 'Billed to {{name}}',
  times: '× {{count}}',
  source: { visit: 'Clinic visit', order: 'Shop order', membership: 'Membership' },
  status: { unpaid: 'Unpaid', paid: 'Paid', refunded: 'Refunded', void: 'Cancelled' },
  paidVia: { app: 'Paid in the app', counter: 'Paid at the clinic' },
  empty: {
    title: 'No invoices yet',
    message: 'Pay for a visit, an order or a membership, and its invoice will be here.',
  },
  payNow: 'Pay now',
  download: 'Download PDF',
  downloadFailed: 'The PDF could not be downloaded',
  atCounter: {
    title: 'Pay at the clinic',
    message: 'Online payment is not available. Give invoice number {{number}} at the desk of {{clinic}}.',
  },
  changed: {
    title: 'The total has changed',
    message: 'The clinic has just corrected this invoice. Check it before you pay.',
  },
  returned: {
    title: 'Your payment is refunded',
    message:
      'The clinic changed this invoice or took payment at its desk, so what you paid in the app is returned in full.',
  },
  closed: {
    void: 'The clinic has cancelled this invoice. There is nothing to pay.',
    refunded: 'This was returned in full to the way you paid.',
  },
} as const;
