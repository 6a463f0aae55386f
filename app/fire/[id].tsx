export { FireScreen as default } from '@/ui/fires/FireScreen';
