export { StationsScreen as default } from '@/ui/tides/StationsScreen';
