export { AlertSettingsScreen as default } from '@/ui/alerts/AlertSettingsScreen';
