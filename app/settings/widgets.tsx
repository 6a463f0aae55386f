export { WidgetsScreen as default } from '@/ui/widgets/WidgetsScreen';
