export { NewPetScreen as default } from '@/screens/pets/new-pet-screen';
