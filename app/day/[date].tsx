export { DayScreen as default } from '@/ui/detail/DayScreen';
