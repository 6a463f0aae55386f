export { RuleEditorScreen as default } from '@/ui/rules/RuleEditorScreen';
