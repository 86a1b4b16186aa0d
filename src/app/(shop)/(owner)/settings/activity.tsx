export { ActivityScreen as default } from '@/components/settings/activity-screen';
