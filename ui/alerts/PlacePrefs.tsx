import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { FaceMaskIcon } from 'phosphor-react-native/src/icons/FaceMask';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { HurricaneIcon } from 'phosphor-react-native/src/icons/Hurricane';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { ALERT_KINDS, type AlertKind, type AlertPrefs } from '@/core/alerts/preferences';
import { SEVERITIES, type Severity } from '@/core/alerts/severity';
import { capitalize } from '@/core/format/words';
import type { Place } from '@/core/places/place';
import { changePrefs, useAlertPrefs } from '@/state/alert-settings';
import { useApp } from '@/state/app';
import { useCanUse } from '@/state/premium';
import type { IconShape } from '@/ui/primitives/Icon';
import { LockBadge, openPaywall } from '@/ui/primitives/Lock';
import { Row, RowGroup, ToggleRow } from '@/ui/primitives/Row';
import { SeverityMark } from './SeverityMark';
import { TimeField } from './TimeField';

const EXAMPLES: Record<Severity, string> = {
  extreme: 'Tornadoes, hurricanes',
  severe: 'Storms, floods, heavy snow',
  moderate: 'Wind, fog, icy roads',
  minor: 'Frost, choppy water',
};

const KINDS: Record<AlertKind, { title: string; detail: string; icon: IconShape }> = {
  precipitation: {
    title: 'Precipitation start',
    detail: 'Once a shower, by radar',
    icon: CloudRainIcon,
  },
  tropical: { title: 'Tropical', detail: 'Warnings and tracked storms', icon: HurricaneIcon },
  fire: { title: 'Fire', detail: 'Warnings, new and tracked fires', icon: FireIcon },
  air: {
    title: 'Smoke and air quality',
    detail: 'When the air turns unhealthy',
    icon: FaceMaskIcon,
  },
};

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

const switched = <T,>(list: T[], item: T, on: boolean) => [
  ...list.filter((other) => other !== item),
  ...(on ? [item] : []),
];

interface GroupProps {
  placeName: string;
  prefs: AlertPrefs;
  change(changes: Partial<AlertPrefs>): void;
}

function Severities({ placeName, prefs, change }: GroupProps) {
  return (
    <RowGroup
      title={`Severity · ${placeName}`}
      footer="As the agency rates each alert. The forecast lists every alert, whatever you choose."
    >
      {[...SEVERITIES].reverse().map((severity) => (
        <ToggleRow
          key={severity}
          leading={<SeverityMark severity={severity} size={28} />}
          title={capitalize(severity)}
          detail={EXAMPLES[severity]}
          value={prefs.severities.includes(severity)}
          onChange={(on) => change({ severities: switched(prefs.severities, severity, on) })}
        />
      ))}
    </RowGroup>
  );
}

function Kinds({ placeName, prefs, change }: GroupProps) {
  const hasRainAlerts = useCanUse('precipitation-alerts');
  return (
    <RowGroup title={`Kinds · ${placeName}`}>
      {ALERT_KINDS.map((kind) =>
        kind === 'precipitation' && !hasRainAlerts ? (
          <Row
            key={kind}
            {...KINDS[kind]}
            trailing={<LockBadge />}
            onPress={() => openPaywall('precipitation-alerts')}
          />
        ) : (
          <ToggleRow
            key={kind}
            {...KINDS[kind]}
            value={prefs.kinds.includes(kind)}
            onChange={(on) => change({ kinds: switched(prefs.kinds, kind, on) })}
          />
        ),
      )}
    </RowGroup>
  );
}

function QuietHours({ placeName, prefs: { quietStart, quietEnd }, change }: GroupProps) {
  const isOn = quietStart !== null && quietEnd !== null;
  const footer =
    isOn && quietStart === quietEnd
      ? 'Choose two different times. Until then, nothing is held.'
      : 'On your phone’s clock. An alert that is held arrives when they end, if it still applies.';
  return (
    <RowGroup footer={footer}>
      <ToggleRow
        icon={MoonIcon}
        title="Quiet hours"
        detail={`Only extreme alerts for ${placeName}`}
        value={isOn}
        onChange={(on) => change(on ? NIGHT : { quietStart: null, quietEnd: null })}
      />
      {isOn && (
        <>
          <Row
            title="From"
            trailing={
              <TimeField
                label="Quiet from"
                value={quietStart}
                onChange={(time) => change({ quietStart: time })}
              />
            }
          />
          <Row
            title="Until"
            trailing={
              <TimeField
                label="Quiet until"
                value={quietEnd}
                onChange={(time) => change({ quietEnd: time })}
              />
            }
          />
        </>
      )}
    </RowGroup>
  );
}

/** What one place notifies about. */
export function PlacePrefs({ place }: { place: Place }) {
  const app = useApp();
  const group: GroupProps = {
    placeName: place.isCurrentLocation ? 'your location' : place.name,
    prefs: useAlertPrefs(place.id),
    change: (changes) => changePrefs(app, place.id, changes),
  };
  return (
    <>
      <Severities {...group} />
      <Kinds {...group} />
      <QuietHours {...group} />
    </>
  );
}
