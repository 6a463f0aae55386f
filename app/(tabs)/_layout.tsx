export { TabFrame as default } from '@/ui/chrome/TabFrame';
