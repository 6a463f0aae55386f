import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { WidgetProps } from './props';

/** The small and the medium widget. It runs in the extension, where it sees nothing else of this file. */
export function HomeWidget(view: WidgetProps, environment: WidgetEnvironment) {
  'widget';
  if (!view.shows) return <Text modifiers={[containerBackground('clear', 'widget')]}>Open Petrel</Text>;

  const colors = view.colors[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const surface = [containerBackground(colors.card, 'widget'), widgetURL(view.url)];
  const words = (
    text: string,
    size: number,
    color: string,
    weight: 'medium' | 'bold' | 'heavy' = 'medium',
    lines = 1,
  ) => (
    <Text
      modifiers={[
        font({ size, weight, design: 'rounded' }),
        foregroundStyle(color),
        lineLimit(lines),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  if (view.shows !== 'weather') {
    return (
      <VStack spacing={4} modifiers={surface}>
        <Image systemName={view.shows === 'lock' ? 'lock.fill' : 'arrow.clockwise'} color={colors.accent} />
        {words(view.title, 16, colors.heading, 'bold')}
        {words(view.detail, 12, colors.muted)}
      </VStack>
    );
  }

  const now = (
    <VStack alignment="leading" spacing={1}>
      {words(view.place, 15, colors.heading, 'bold')}
      <HStack spacing={6}>
        {words(view.temperature, 40, colors.heading, 'heavy')}
        <Image systemName={view.symbol} size={26} color={colors[view.tint]} />
      </HStack>
      <Spacer minLength={0} />
      {view.alert ? words(view.alert, 12, colors.danger, 'bold', 2) : words(view.condition, 13, colors.body)}
      <HStack spacing={8}>
        {words(`H ${view.high}`, 13, colors.highText, 'bold')}
        {words(`L ${view.low}`, 13, colors.lowText, 'bold')}
      </HStack>
      {view.note ? words(view.note, 11, colors.muted) : null}
    </VStack>
  );
  const ahead = (
    <VStack alignment="trailing" spacing={4}>
      {words(view.precipitation, 13, colors.body)}
      <Spacer minLength={0} />
      <HStack spacing={0} alignment="top">
        {view.hours.map((hour, index) => (
          <VStack key={index} spacing={3} modifiers={[frame({ maxWidth: 36 })]}>
            {words(hour.label, 10, colors.muted)}
            <Image
              systemName={hour.symbol}
              size={17}
              color={colors[hour.tint]}
              modifiers={[frame({ height: 24 })]}
            />
            {words(hour.temperature, 14, colors.heading, 'bold')}
            {words(hour.chance, 10, colors.rainText, 'bold')}
          </VStack>
        ))}
      </HStack>
    </VStack>
  );
  return (
    <HStack
      spacing={0}
      modifiers={surface.concat(accessibilityElement('ignore'), accessibilityLabel(view.spoken))}
    >
      {now}
      <Spacer minLength={0} />
      {environment.widgetFamily === 'systemMedium' ? ahead : null}
    </HStack>
  );
}
