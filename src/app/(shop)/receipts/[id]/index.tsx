export { ResultScreen as default } from '@/components/receipts/result/result-screen';
