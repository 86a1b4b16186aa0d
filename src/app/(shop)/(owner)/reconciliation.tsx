export { ReconciliationScreen as default } from '@/components/reconciliation/reconciliation-screen';
