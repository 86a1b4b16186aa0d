export { LinkDeviceScreen as default } from '@/components/auth/link-device-screen';
