import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { quietUntil, timeOfDay } from '@/core/alerts/quiet-hours';
import { gistOf, paragraphsOf } from '@/core/alerts/text';
import { wrapLongitude } from '@/core/geo';
import { DAY_MS, MINUTE_MS } from '@/core/time';
import { sampleBulletin } from '@/dev/sample/alerts/bulletins';
import { WINTER_STORM } from '@/dev/sample/alerts/wording';
import { createArea } from '@/server/geometry/area';
import { polygonsOfGeometry } from '@/server/geometry/polygons';
import { stripsOf } from '@/server/geometry/strips';
import { minutesEastIn } from '@/server/push/phone-zone';
import { followEvents } from './follow';

const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

it('an area agrees with Turf for any polygon with a hole, wherever it lies, and its strips cover it', () => {
  const radii = fc.array(between(1, 3), { minLength: 8, maxLength: 200, size: 'max' });
  const offsets = fc.array(fc.tuple(between(-3, 3), between(-3, 3)), { minLength: 30 });
  fc.assert(
    fc.property(
      radii,
      fc.oneof(between(-180, 180), between(178, 180)),
      offsets,
      (lengths, centre, points) => {
        const ring = (scale) =>
          [...lengths, lengths[0]].map((length, index) => {
            const angle = 0.1 + (2 * Math.PI * (index % lengths.length)) / lengths.length;
            return [scale * length * Math.cos(angle), scale * length * Math.sin(angle)];
          });
        const atOrigin = { type: 'Polygon', coordinates: [ring(1), ring(0.25)] };
        const coordinates = atOrigin.coordinates.map((path) =>
          path.map(([x, y]) => [wrapLongitude(x + centre), y]),
        );
        const area = createArea(polygonsOfGeometry.parse({ type: 'Polygon', coordinates }));
        for (const [x, lat] of points) {
          const lon = wrapLongitude(x + centre);
          const isInside = booleanPointInPolygon([x, lat], atOrigin);
          const inStrip = stripsOf(area.boxes).some(
            ({ band, west, east }) => band === Math.floor(lat) && west <= lon && lon <= east,
          );
          expect([area.contains({ lat, lon }), isInside && inStrip]).toEqual([isInside, isInside]);
        }
      },
    ),
  );
});

it('quiet hours follow the wall clock and end on time, across midnight and clock changes', () => {
  const zones = fc.constantFrom('America/Denver', 'America/St_Johns', 'Asia/Kathmandu');
  const days = fc.constantFrom('2026-03-08', '2026-11-01').map(Date.parse);
  const times = fc.nat(1439).map(timeOfDay);
  fc.assert(
    fc.property(zones, days, fc.nat(1000), times, times, (timeZone, day, minute, quietStart, quietEnd) => {
      const wallClock = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
      const isQuiet = (timeMs) => {
        const [started, ended] = [
          wallClock.format(timeMs) >= quietStart,
          wallClock.format(timeMs) >= quietEnd,
        ];
        return quietStart <= quietEnd ? started && !ended : started || !ended;
      };
      const now = day + minute * MINUTE_MS;
      const until = quietUntil({ quietStart, quietEnd }, now, (timeMs) => minutesEastIn(timeZone, timeMs));
      expect(until !== null).toBe(isQuiet(now));
      if (until !== null) expect([until > now, isQuiet(until - MINUTE_MS)]).toEqual([true, true]);
    }),
    { numRuns: 300 },
  );
});

it('whatever an office does with its zones, and however the feed repeats itself, there is one event in the right zones', () => {
  const step = fc.record({
    zones: fc.subarray(['a', 'b', 'c', 'd'], { minLength: 1 }),
    cancels: fc.boolean(),
    keepsOldListed: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 12 }), (steps) => {
      const poll = followEvents();
      const all = [];
      const newestFor = new Map();
      for (const [index, { zones, cancels, keepsOldListed }] of steps.entries()) {
        const sentAt = index * MINUTE_MS;
        const role = cancels ? 'ends' : 'continues';
        all.unshift(
          sampleBulletin(WINTER_STORM, {
            eventKey: 'storm',
            areaName: '',
            zones,
            role,
            sentAt,
            endsAt: DAY_MS,
          }),
        );
        for (const zone of zones) newestFor.set(zone, all[0]);
        const listed = keepsOldListed ? all : [...newestFor.values()];

        const [event, ...others] = poll(listed, sentAt);
        const inForce =
          event.endedAt === null
            ? event.parts.flatMap(({ id, zones: left }) => left.map((zone) => zone + id))
            : [];
        const expected = [...newestFor].flatMap(([zone, bulletin]) =>
          bulletin.role === 'ends' ? [] : zone + bulletin.id,
        );
        expect([others, inForce.sort()]).toEqual([[], expected.sort()]);
        expect(poll(listed, sentAt)[0]).toBe(event);
      }
    }),
    { numRuns: 300 },
  );
});

it("laying out an agency's text loses no word", () => {
  const pieces = fc.constantFrom(
    'snow',
    'a-very-long-word-that-fills-up-most-of-a-line',
    '- item',
    ' ',
    '\n',
    '\n\n',
    '4.5',
  );
  const words = (text) => text.split(/\s+/).filter(Boolean);
  fc.assert(
    fc.property(fc.array(pieces, { size: 'medium' }), (parts) => {
      const text = parts.join('');
      expect(paragraphsOf(text).flatMap((paragraph) => words(paragraph.text))).toEqual(words(text));
    }),
  );
});

it('teleprinter lines are joined, lists are kept, and the gist is the hazard and the first advice', () => {
  const description =
    'WSWBOU\n\n* WHAT...Heavy snow of 8 to 14 inches over the passes, with gusts as\nhigh as 45 mph. More later.\n\n* DETAILS...\n- One.\n- Two.';
  expect(paragraphsOf(description).slice(1)).toEqual([
    {
      label: 'What',
      text: 'Heavy snow of 8 to 14 inches over the passes, with gusts as high as 45 mph. More later.',
    },
    { label: 'Details', text: '- One.\n- Two.' },
  ]);
  expect(
    gistOf({ event: 'Winter Storm Warning', description, instruction: 'Stay off the roads. Call for help.' }),
  ).toMatch(/45 mph\. Stay off the roads\.$/);
});

it("a watch's gist says nothing of the warning that shares its text", () => {
  const description = '* WHAT...For the Gale Warning, gusts to 45 kt. For the Gale Watch, gusts to 35 kt.';
  expect(
    gistOf({ event: 'Gale Watch', description, instruction: 'A Gale Warning means that gales are near.' }),
  ).toBe('For the Gale Watch, gusts to 35 kt.');
});
