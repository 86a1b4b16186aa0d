export { ProfitScreen as default } from '@/components/profit/profit-screen';
