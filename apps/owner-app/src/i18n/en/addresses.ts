export const addresses = {
  title: 'Addresses',
  add: 'Add address',
  edit: 'Edit address',
  save: 'Save address',
  empty: { title: 'No addresses yet', message: 'Add the place where your orders should arrive.' },
  missing: {
    title: 'Address not found',
    message: 'It may have been deleted. Go back to see your addresses.',
  },
  label: 'Label',
  labelHint: 'Such as Home or Office',
  home: 'Home',
  line1: 'Flat, building and street',
  pincode: 'Pincode',
  city: 'City',
  remove: {
    action: 'Delete address',
    title: 'Delete {{label}}?',
    message: 'Orders already on their way will still arrive there.',
  },
} as const;
