export { AddMemberScreen as default } from '@/components/settings/add-member-screen';
