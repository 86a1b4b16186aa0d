export { CashTransferScreen as default } from '@/components/cash/cash-transfer-screen';
