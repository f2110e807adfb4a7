import type { Species } from '@pet-clinic/contracts/pets';

const WITHOUT_PEDIGREE = ['Indie', 'Mixed', 'Unknown'];

/** Stored and sent to clinics as written, so they are data and are not translated. */
export const BREEDS: Record<Species, string[]> = {
  dog: [
    ...WITHOUT_PEDIGREE,
    'Beagle',
    'Boxer',
    'Bulldog',
    'Chihuahua',
    'Chippiparai',
    'Cocker Spaniel',
    'Dachshund',
    'Dalmatian',
    'Doberman',
    'French Bulldog',
    'German Shepherd',
    'Golden Retriever',
    'Great Dane',
    'Indian Spitz',
    'Labrador Retriever',
    'Lhasa Apso',
    'Maltese',
    'Mudhol Hound',
    'Pomeranian',
    'Poodle',
    'Pug',
    'Rajapalayam',
    'Rottweiler',
    'Saint Bernard',
    'Shih Tzu',
    'Siberian Husky',
    'Other breed',
  ],
  cat: [
    ...WITHOUT_PEDIGREE,
    'Bengal',
    'Bombay',
    'British Shorthair',
    'Himalayan',
    'Maine Coon',
    'Persian',
    'Ragdoll',
    'Siamese',
    'Other breed',
  ],
};
