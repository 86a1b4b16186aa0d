export { CloseDayScreen as default } from '@/components/cash/close-day-screen';
