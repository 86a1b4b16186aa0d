export { EntryDetailsScreen as default } from '@/components/transactions/details/entry-details-screen';
