export { PayeeAccountsScreen as default } from '@/components/settings/payee-accounts-screen';
