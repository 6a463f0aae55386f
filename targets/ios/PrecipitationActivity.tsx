import { Capsule, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  opacity,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ActivityProps } from './props';

/** The Lock Screen banner and the Dynamic Island. It runs in the extension, and sees nothing else of this file. */
export function PrecipitationActivity(
  content: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  // The Dynamic Island is always black, and the banner matches it.
  const colors = content.colors.dark;
  const isStale = environment.isStale === true;
  const wet = isStale ? colors.muted : content.kind === 'rain' ? colors.rain : colors.snow;
  const type = (size: number, color: string) => [
    font({ size, weight: 'bold', design: 'rounded' }),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];

  const symbols = { rain: 'cloud.rain.fill', snow: 'cloud.snow.fill', mixed: 'cloud.sleet.fill' } as const;
  const glyph = (
    <Image systemName={isStale ? 'clock.arrow.circlepath' : symbols[content.kind]} size={17} color={wet} />
  );
  const place = <Text modifiers={type(13, colors.muted)}>{content.place}</Text>;

  // A running timer takes all the width that it is offered, so it is given its own.
  const timer = (size: number) =>
    isStale || !content.countdownTo ? null : (
      <Text
        timerInterval={{ lower: new Date(content.madeAt), upper: new Date(content.countdownTo) }}
        countsDown
        modifiers={type(size, wet).concat(
          monospacedDigit(),
          multilineTextAlignment('center'),
          frame({ width: size * 3 }),
        )}
      />
    );
  const countdown = timer(19);
  const sentence = (
    <HStack spacing={3}>
      <Text modifiers={type(19, colors.heading)}>{isStale ? content.staleWords : content.words}</Text>
      {countdown}
      {countdown ? <Text modifiers={type(19, colors.heading)}>min</Text> : null}
    </HStack>
  );
  const minutes = (
    <VStack spacing={3} modifiers={[accessibilityHidden(true)]}>
      <HStack spacing={2} alignment="bottom" modifiers={[frame({ height: 35, alignment: 'bottom' })]}>
        {content.bars.map((bar, minute) => (
          <Capsule
            key={minute}
            modifiers={[
              frame({ height: 3 + Math.max(0, bar) * 4 }),
              foregroundStyle(bar > 0 ? wet : colors.faint),
              opacity(bar < 0 ? 0 : 1),
            ]}
          />
        ))}
      </HStack>
      <HStack>
        {content.ticks.map((tick, index) => [
          index > 0 ? <Spacer key="gap" /> : null,
          <Text key={tick} modifiers={type(11, colors.muted)}>
            {tick}
          </Text>,
        ])}
      </HStack>
    </VStack>
  );

  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={6}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.card)]}
      >
        <HStack spacing={6}>
          {glyph}
          {place}
        </HStack>
        {sentence}
        {minutes}
      </VStack>
    ),
    compactLeading: glyph,
    compactTrailing: timer(14) || <Text modifiers={type(14, wet)}>{isStale ? 'Old' : 'Now'}</Text>,
    minimal: glyph,
    expandedLeading: glyph,
    expandedTrailing: place,
    expandedBottom: (
      <VStack alignment="leading" spacing={6} modifiers={[padding({ horizontal: 8 })]}>
        {sentence}
        {minutes}
      </VStack>
    ),
  };
}
