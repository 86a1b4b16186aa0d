export { SyncStatusScreen as default } from '@/components/settings/sync-status-screen';
