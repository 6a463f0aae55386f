export { SourcesScreen as default } from '@/ui/detail/SourcesScreen';
