export { OrderStatusScreen as default } from '@/screens/orders/order-status-screen';
