export const account = {
  name: 'Your name',
  city: 'City',
  cityHint: 'Clinics in your city come first. You can book at any of them.',
  phoneHint: 'You sign in with this number',
  edit: 'Edit name and city',
} as const;
