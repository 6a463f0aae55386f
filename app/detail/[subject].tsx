export { DetailScreen as default } from '@/ui/detail/DetailScreen';
