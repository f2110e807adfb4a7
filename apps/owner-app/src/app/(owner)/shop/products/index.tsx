export { ListingScreen as default } from '@/screens/shop/listing-screen';
