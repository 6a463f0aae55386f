import { router } from 'expo-router';
import type { TopicId } from '@/core/cards/topics';
import type { CardType } from '@/core/layout/layout';
import type { Place } from '@/core/places/place';
import type { DetailRange } from './ranges';

/** A topic's charts, or the view that a card brings. */
export const openDetail = (place: Place, subject: TopicId | CardType, range: DetailRange = 'day'): void =>
  router.push({ pathname: '/detail/[subject]', params: { subject, range, place: place.id } });

export const openDay = (place: Place, date: string, topic: TopicId = 'temperature'): void =>
  router.push({ pathname: '/day/[date]', params: { date, topic, place: place.id } });

export const openSources = (place: Place): void =>
  router.push({ pathname: '/sources', params: { place: place.id } });
