export { StatementScreen as default } from '@/components/statements/statement-screen';
