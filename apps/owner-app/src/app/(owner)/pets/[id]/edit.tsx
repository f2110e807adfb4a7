export { EditPetScreen as default } from '@/screens/pets/edit-pet-screen';
