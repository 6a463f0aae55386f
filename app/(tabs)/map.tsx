export { MapTab as default } from '@/ui/chrome/MapTab';
