export { TidesScreen as default } from '@/ui/tides/TidesScreen';
