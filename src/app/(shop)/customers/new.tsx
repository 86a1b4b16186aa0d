export { AddCustomerScreen as default } from '@/components/customers/add-customer-screen';
