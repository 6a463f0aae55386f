export { NotFoundScreen as default } from '@/ui/chrome/NotFoundScreen';
