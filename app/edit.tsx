export { EditorScreen as default } from '@/ui/editor/EditorScreen';
