export const home = {
  greeting: 'Hello, {{name}}',
  allPets: 'All pets',
  yourPets: 'Your pets',
  bookVet: 'Book Vet',
  bookGrooming: 'Book Grooming',
  shop: 'Shop',
  records: 'Records',
  moreDue: 'Show {{count}} more',
  next: 'Next appointment',
  noVisits: 'No appointments yet',
  noVisitsHint: 'Your next visit will show here.',
} as const;
