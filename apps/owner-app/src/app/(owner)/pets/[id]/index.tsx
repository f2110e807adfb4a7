export { PetProfileScreen as default } from '@/screens/pets/pet-profile-screen';
