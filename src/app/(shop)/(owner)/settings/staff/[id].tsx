export { MemberScreen as default } from '@/components/settings/member-screen';
