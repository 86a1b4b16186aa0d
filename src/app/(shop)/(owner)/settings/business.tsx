export { BusinessScreen as default } from '@/components/settings/business-screen';
