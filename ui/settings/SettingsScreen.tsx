import { router } from 'expo-router';
import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { RowsIcon } from 'phosphor-react-native/src/icons/Rows';
import { summarizeUnits } from '@/core/units/choices';
import { useApp } from '@/state/app';
import { useLayoutCards, useUnits } from '@/state/layout';
import { useAppearance } from '@/state/settings';
import { AlertsSettingsRow } from '@/ui/alerts/AlertSettingsRows';
import { Mark } from '@/ui/glyphs/Mark';
import { usePlanWords } from '@/ui/premium/plan-words';
import { openPaywall } from '@/ui/primitives/Lock';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { useTheme } from '@/ui/primitives/theme';
import { RulesSettingsRow } from '@/ui/rules/RulesSettingsRow';
import { WidgetSettingsRows } from '@/ui/widgets/WidgetSettingsRows';
import { APPEARANCE_NAMES } from './AppearanceScreen';

export function SettingsScreen() {
  const { appVersion } = useApp().services.system;
  const { isLargeText } = useTheme();
  const plan = usePlanWords();
  const units = summarizeUnits(useUnits());
  const appearance = APPEARANCE_NAMES[useAppearance()];
  const shownCards = useLayoutCards().filter(({ visible }) => visible).length;
  return (
    <Screen title="Settings">
      <RowGroup>
        <Row
          leading={!isLargeText && <Mark size={48} />}
          title="Premium"
          value={plan.name}
          detail={plan.status}
          onPress={() => openPaywall()}
        />
      </RowGroup>
      <RowGroup title="Display">
        <Row icon={RulerIcon} title="Units" value={units} onPress={() => router.push('/settings/units')} />
        <Row
          icon={CircleHalfIcon}
          title="Appearance"
          value={appearance}
          onPress={() => router.push('/settings/appearance')}
        />
        <Row
          icon={RowsIcon}
          title="Cards"
          value={`${shownCards} shown`}
          onPress={() => router.push('/edit')}
        />
      </RowGroup>
      <RowGroup title="Outside the app">
        <AlertsSettingsRow />
        <RulesSettingsRow />
        <WidgetSettingsRows />
      </RowGroup>
      <RowGroup title="Petrel">
        <Row
          icon={ShieldCheckIcon}
          title="Privacy"
          value="No tracking"
          onPress={() => router.push('/settings/privacy')}
        />
        <Row
          icon={InfoIcon}
          title="About"
          value={appVersion ?? undefined}
          onPress={() => router.push('/settings/about')}
        />
      </RowGroup>
    </Screen>
  );
}
