export { AddExpenseScreen as default } from '@/components/expenses/add-expense-screen';
