export { EditEntryScreen as default } from '@/components/transactions/edit/edit-entry-screen';
