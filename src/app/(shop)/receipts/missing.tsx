export { MissingReceiptsScreen as default } from '@/components/receipts/missing-receipts-screen';
