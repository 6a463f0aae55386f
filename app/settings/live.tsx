export { LiveScreen as default } from '@/ui/widgets/LiveScreen';
