export { ShopScreen as default } from '@/screens/shop/shop-screen';
