export { OwnerHomeScreen as default } from '@/screens/home/home-screen';
