import { alertPath } from '@/core/alerts/alert';
import { describePeriod } from '@/core/alerts/period';
import { gistOf } from '@/core/alerts/text';
import { formatMoment } from '@/core/format/time';
import { namePlaces, type RegisteredPlace } from '@/core/push/registration';
import type { Device } from '@/server/push/directory';
import type { Notice } from '@/server/push/notice';
import { minutesEastIn, zoneLetters } from '@/server/push/phone-zone';
import type { Part } from './event';
import type { Piece } from './situation';

/** On the phone's clock, and naming its zone, since the place may lie in another. */
function detailsOf(part: Part, { timeZone, units }: Device, nowMs: number): string {
  const format = (timeMs: number) => formatMoment(timeMs, nowMs, minutesEastIn(timeZone, timeMs), units);
  const period = describePeriod(part.onsetAt, part.endsAt, nowMs, format);
  return `${period} ${zoneLetters(timeZone, part.endsAt)}. ${gistOf(part)}`.trim();
}

/** One notice for each device and event, naming together the places that are in equal danger. */
export function noticesFor(
  devices: Device[],
  nowMs: number,
  piecesAt: (place: RegisteredPlace, zones?: string[]) => Piece[],
): Notice[] {
  const worded = new Map<string, string>();
  function details(part: Part, device: Device) {
    const key = `${device.timeZone}${device.units.clock}${part.id}`;
    const text = worded.get(key) ?? detailsOf(part, device, nowMs);
    worded.set(key, text);
    return text;
  }

  const noticeOf = (device: Device, { event, part, newsRank }: Piece): Notice => ({
    device,
    places: [],
    key: event.id,
    rank: newsRank,
    kind: part.kind,
    severity: part.severity,
    expiresAt: part.endsAt,
    raisedAt: part.seenAt,
    compose: (places) => ({
      type: 'alert',
      title: part.threat ? `${part.event}: ${part.threat.label}` : part.event,
      body: `${namePlaces(places)}, ${details(part, device)}`,
      severity: part.severity,
      path: alertPath(event.id, places[0]?.id),
    }),
  });

  return devices.flatMap((device) => {
    const notices: Notice[] = [];
    for (const place of device.places) {
      for (const piece of piecesAt(place, device.zones?.get(place.id))) {
        if (device.mutedEvents.includes(piece.part.event) && piece.part.severity !== 'extreme') continue;
        let notice = notices.find(({ key, rank }) => key === piece.event.id && rank === piece.newsRank);
        if (!notice) notices.push((notice = noticeOf(device, piece)));
        notice.places.push(place);
      }
    }
    return notices;
  });
}
