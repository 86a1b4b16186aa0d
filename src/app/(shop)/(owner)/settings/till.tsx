export { TillScreen as default } from '@/components/settings/till-screen';
