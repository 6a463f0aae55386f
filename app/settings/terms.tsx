export { TermsScreen as default } from '@/ui/settings/TermsScreen';
