export { ResetPinScreen as default } from '@/components/auth/reset-pin-screen';
