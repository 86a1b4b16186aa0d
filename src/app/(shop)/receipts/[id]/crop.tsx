export { CropScreen as default } from '@/components/receipts/scan/crop-screen';
