import { router } from 'expo-router';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { StyleSheet, View } from 'react-native';
import { useApp } from '@/state/app';
import { space } from '@/theme/metrics';
import { useDataSetName } from '@/ui/chrome/DataSetBadge';
import { Mark } from '@/ui/glyphs/Mark';
import { Icon } from '@/ui/primitives/Icon';
import { Notice } from '@/ui/primitives/Notice';
import { Row, RowGroup } from '@/ui/primitives/Row';
import { Screen } from '@/ui/primitives/Screen';
import { Text } from '@/ui/primitives/Text';
import { showToast } from '@/ui/primitives/toast';
import { CREDITS } from './credits';

export function AboutScreen() {
  const { system } = useApp().services;
  const dataSetName = useDataSetName();
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <Mark size={88} />
        <Text variant="value">Petrel {system.appVersion}</Text>
        <Text tone="muted" align="center">
          Named after the seabird that sailors took as a storm warning.
        </Text>
      </View>
      {dataSetName !== null && (
        <Notice
          tone="warning"
          message={`${dataSetName}: what you see now is made up, and does not come from these agencies.`}
        />
      )}
      {Object.entries(CREDITS).map(([subject, credits]) => (
        <RowGroup key={subject} title={subject}>
          {credits.map(({ name, credit, url }) => (
            <Row
              key={name}
              role="link"
              title={name}
              detail={credit}
              trailing={<Icon icon={ArrowSquareOutIcon} size={16} />}
              onPress={() => system.openUrl(url).catch(() => showToast('The link could not be opened.'))}
            />
          ))}
        </RowGroup>
      ))}
      <RowGroup
        title="Legal"
        footer="None of these agencies endorses Petrel. Set in Figtree, with Phosphor icons and maps drawn by MapLibre."
      >
        <Row title="Terms of use" onPress={() => router.push('/settings/terms')} />
        <Row title="Privacy" onPress={() => router.push('/settings/privacy')} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.xl },
});
