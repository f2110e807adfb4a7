export const home = {
  greeting: 'Hello, {{name}}',
  allPets: 'All pets',
  yourPets: 'Your pets',
  bookVet: 'Book Vet',
  bookVetHint: 'Check-ups, vaccines, tests',
  bookGrooming: 'Book Grooming',
  bookGroomingHint: 'Baths, haircuts, nail trims',
  next: 'Next appointment',
  noVisits: 'No appointments yet',
  noVisitsHint: 'Your next visit will show here.',
} as const;
