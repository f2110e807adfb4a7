export { EditProfileScreen as default } from '@/screens/account/edit-profile-screen';
