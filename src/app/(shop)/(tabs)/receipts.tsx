export { ReceiptsScreen as default } from '@/components/receipts/receipts-screen';
