export { PlaceLink as default } from '@/ui/widgets/PlaceLink';
