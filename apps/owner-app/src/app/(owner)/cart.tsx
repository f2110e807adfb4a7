export { CartScreen as default } from '@/screens/cart/cart-screen';
