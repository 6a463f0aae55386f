'use no memo';
import { FlexWidget, SvgWidget, TextWidget, type WidgetRepresentation } from 'react-native-android-widget';
import type { Sky, WeatherView, WidgetKind, WidgetView } from '@/core/widgets/payload';
import { weatherGlyphSvg } from '@/theme/glyphs';
import type { Scheme } from '@/theme/palette';
import { widgetColors, type WidgetColors } from '@/theme/widget-colors';

interface WordsProps {
  text: string;
  size: number;
  tone: keyof WidgetColors;
  scheme: Scheme;
  bold?: boolean;
  lines?: number;
}

function Words({ text, size, tone, scheme, bold, lines = 1 }: WordsProps) {
  const fontFamily = bold ? 'Figtree_700Bold' : 'Figtree_500Medium';
  return (
    <TextWidget
      text={text}
      maxLines={lines}
      truncate="END"
      style={{ fontSize: size, fontFamily, color: widgetColors[scheme][tone] }}
    />
  );
}

function Glyph({ sky, size, scheme }: { sky: Sky; size: number; scheme: Scheme }) {
  return (
    <SvgWidget svg={weatherGlyphSvg(sky.condCode, sky.isDay, scheme)} style={{ width: size, height: size }} />
  );
}

function Now({ view, scheme }: { view: WeatherView; scheme: Scheme }) {
  return (
    <FlexWidget style={{ flex: 2, width: 0, height: 'match_parent', justifyContent: 'space-between' }}>
      <Words text={view.place} size={15} tone="heading" bold scheme={scheme} />
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <Words text={view.temperature} size={36} tone="heading" bold scheme={scheme} />
        <Glyph sky={view} size={40} scheme={scheme} />
      </FlexWidget>
      <FlexWidget>
        <Words
          text={view.alert || view.condition}
          size={view.alert ? 12 : 13}
          tone={view.alert ? 'danger' : 'body'}
          lines={3}
          scheme={scheme}
        />
        <FlexWidget style={{ flexDirection: 'row', flexGap: 8 }}>
          <Words text={`H ${view.high}`} size={13} tone="highText" bold scheme={scheme} />
          <Words text={`L ${view.low}`} size={13} tone="lowText" bold scheme={scheme} />
        </FlexWidget>
        {view.note ? <Words text={view.note} size={11} tone="muted" scheme={scheme} /> : null}
      </FlexWidget>
    </FlexWidget>
  );
}

function Ahead({ view, scheme }: { view: WeatherView; scheme: Scheme }) {
  return (
    <FlexWidget
      style={{
        flex: 3,
        width: 0,
        height: 'match_parent',
        justifyContent: 'space-between',
        alignItems: 'flex-end',
      }}
    >
      <Words text={view.precipitation} size={13} tone="body" scheme={scheme} />
      <FlexWidget style={{ flexDirection: 'row', width: 'match_parent' }}>
        {view.hours.map((hour, index) => (
          <FlexWidget key={index} style={{ flex: 1, width: 0, alignItems: 'center' }}>
            <Words text={hour.label} size={10} tone="muted" scheme={scheme} />
            <Glyph sky={hour} size={28} scheme={scheme} />
            <Words text={hour.temperature} size={14} tone="heading" bold scheme={scheme} />
            <Words text={hour.chance} size={10} tone="rainText" bold scheme={scheme} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

function Widget({ view, kind, scheme }: { view: WidgetView; kind: WidgetKind; scheme: Scheme }) {
  const tap = { clickAction: 'OPEN_URI', clickActionData: { uri: view.url } };
  const surface = {
    width: 'match_parent',
    height: 'match_parent',
    padding: 14,
    borderRadius: 24,
    backgroundColor: widgetColors[scheme].card,
  } as const;
  if (view.shows !== 'weather') {
    return (
      <FlexWidget
        {...tap}
        accessibilityLabel={`${view.title} ${view.detail}`}
        style={{ ...surface, alignItems: 'center', justifyContent: 'center' }}
      >
        {view.shows === 'lock' ? (
          <SvgWidget svg={padlockSvg(widgetColors[scheme].accent)} style={{ width: 28, height: 28 }} />
        ) : null}
        <Words text={view.title} size={16} tone="heading" bold scheme={scheme} />
        <Words text={view.detail} size={12} tone="muted" scheme={scheme} />
      </FlexWidget>
    );
  }
  return (
    <FlexWidget {...tap} accessibilityLabel={view.spoken} style={{ ...surface, flexDirection: 'row' }}>
      <Now view={view} scheme={scheme} />
      {kind === 'medium' ? <Ahead view={view} scheme={scheme} /> : null}
    </FlexWidget>
  );
}

const padlockSvg = (color: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M8 11V8a4 4 0 0 1 8 0v3" fill="none" stroke="${color}" stroke-width="2"/><rect x="5" y="10" width="14" height="11" rx="3" fill="${color}"/></svg>`;

export const androidWidget = (view: WidgetView, kind: WidgetKind): WidgetRepresentation => ({
  light: <Widget view={view} kind={kind} scheme="light" />,
  dark: <Widget view={view} kind={kind} scheme="dark" />,
});
