export { AddressesScreen as default } from '@/screens/addresses/addresses-screen';
