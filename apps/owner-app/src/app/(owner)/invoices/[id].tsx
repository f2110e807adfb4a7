export { InvoiceScreen as default } from '@/screens/invoices/invoice-screen';
