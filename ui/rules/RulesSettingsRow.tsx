import { router } from 'expo-router';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { useRules } from '@/state/rules';
import { Row } from '@/ui/primitives/Row';

export function RulesSettingsRow() {
  const { length } = useRules().rules;
  return (
    <Row
      icon={CalendarCheckIcon}
      title="Your rules"
      value={length === 0 ? 'None' : String(length)}
      onPress={() => router.push('/rules')}
    />
  );
}
