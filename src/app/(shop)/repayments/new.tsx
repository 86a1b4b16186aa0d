export { RepaymentScreen as default } from '@/components/repayments/repayment-screen';
