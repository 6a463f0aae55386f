export { RulesScreen as default } from '@/ui/rules/RulesScreen';
