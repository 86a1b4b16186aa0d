export { AddSaleScreen as default } from '@/components/sales/add-sale-screen';
