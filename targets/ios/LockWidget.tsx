import { AccessoryWidgetBackground, HStack, Image, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { WidgetProps } from './props';

/** The three Lock Screen families, which the system colours itself. It sees nothing else of this file. */
export function LockWidget(view: WidgetProps, environment: WidgetEnvironment) {
  'widget';
  const clear = containerBackground('clear', 'widget');
  if (!view.shows) return <Text modifiers={[clear]}>Open Petrel</Text>;

  const surface = [clear, widgetURL(view.url)];
  const words = (text: string, size: number, weight: 'medium' | 'bold') => (
    <Text modifiers={[font({ size, weight, design: 'rounded' }), lineLimit(1), minimumScaleFactor(0.7)]}>
      {text}
    </Text>
  );
  const weather = view.shows === 'weather' ? view : null;
  const glyph = (
    <Image
      systemName={weather ? weather.symbol : view.shows === 'lock' ? 'lock.fill' : 'arrow.clockwise'}
      size={15}
    />
  );
  const title = view.shows === 'weather' ? view.temperature : view.title;

  if (environment.widgetFamily === 'accessoryInline') {
    return (
      <HStack modifiers={surface}>
        {glyph}
        <Text>{weather ? `${title} ${weather.note || weather.precipitation}` : title}</Text>
      </HStack>
    );
  }
  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={surface}>
        <AccessoryWidgetBackground />
        <VStack spacing={0}>
          {weather && weather.note ? <Image systemName="clock.arrow.circlepath" size={15} /> : glyph}
          {weather ? words(title, 20, 'bold') : words('Petrel', 12, 'bold')}
        </VStack>
      </ZStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={1} modifiers={surface}>
      <HStack spacing={5}>
        {glyph}
        {words(weather ? `${title} ${weather.place}` : title, 16, 'bold')}
      </HStack>
      {words(view.shows === 'weather' ? view.precipitation : view.detail, 14, 'medium')}
      {weather
        ? words(weather.alert || weather.note || `H ${weather.high}  L ${weather.low}`, 13, 'medium')
        : null}
    </VStack>
  );
}
