import type { ComponentType } from 'react';
import type { Outlook } from '@/core/cards/outlook';
import type { TopicId } from '@/core/cards/topics';
import type { CardOptions, DetailLevel } from '@/core/layout/layout';
import type { Place } from '@/core/places/place';
import type { PremiumFeature } from '@/core/premium/features';
import type { DetailRange } from '@/ui/detail/ranges';
import type { IconShape } from '@/ui/primitives/Icon';

export interface PlaceWeather {
  place: Place;
  outlook: Outlook;
}

export interface CardProps extends PlaceWeather {
  level: DetailLevel;
  /** The room inside the card's padding. A compact card without a partner has a whole row. */
  width: number;
  options?: CardOptions;
}

interface TopicDetail {
  topic: TopicId;
  range?: DetailRange;
  /** The top of the card, which also leads its detail view. */
  Lead?: ComponentType<{ outlook: Outlook }>;
}

export interface CardDefinition {
  title: string;
  /** For half a row on a small phone, where about nine letters fit. */
  shortTitle?: string;
  icon: IconShape;
  premium?: PremiumFeature;
  /** Roughly, in points. It balances the columns and holds the card's place until it is drawn. */
  heights: Record<DetailLevel, number>;
  /** What stands under the card's label. At compact the whole card is one button, so it holds no control. */
  Body: ComponentType<CardProps>;
  /** Drawn above the lock, to show what lies behind it. */
  LockedPicture?: ComponentType;
  /** What a press opens: a topic's charts, a view of the card's own under the same header, or any screen. */
  detail: TopicDetail | { View: ComponentType<PlaceWeather> } | { open(place: Place): void };
}
