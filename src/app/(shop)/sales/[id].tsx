export { SaleDocumentScreen as default } from '@/components/sales/document/sale-document-screen';
