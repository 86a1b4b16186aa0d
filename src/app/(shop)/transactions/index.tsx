export { TransactionsScreen as default } from '@/components/transactions/list/transactions-screen';
