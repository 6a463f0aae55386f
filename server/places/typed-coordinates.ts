import type { Coordinates } from '@/core/geo';
import { roundTo } from '@/core/numbers';

type TypedPosition = { position: Coordinates } | { fault: string };

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const SIZE = String.raw`([+-]?${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*'\s*(?:(${NUMBER})\s*")?)?)?`;
const UNMARKED = new RegExp(String.raw`(\d+)[°\s]+(${NUMBER})(?:['\s]+(${NUMBER}))?\s*['"]?`, 'g');
const BETWEEN = String.raw`(?:\s*[,;/]\s*|\s+|(?<=[NSEW°'"]))`;
const LETTER_AFTER = new RegExp(String.raw`^${SIZE}\s*[NSEW]?${BETWEEN}${SIZE}\s*[NSEW]?$`);
const LETTER_BEFORE = new RegExp(String.raw`^[NSEW]\s*${SIZE}${BETWEEN}[NSEW]\s*${SIZE}$`);

function tidy(text: string): string {
  const plain = text
    .replaceAll('º', '°')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[()[\]]/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/[′’‘]/g, "'")
    .replace(/''|[”“]/g, '"')
    .replace(/[.\s]+$/, '')
    .trim();
  // In "40,5 -3,7" the commas are decimal; in "40,5" alone the comma divides two whole numbers.
  return plain.includes('.') || !/[\s;/]/.test(plain) ? plain : plain.replace(/(?<=\d),(?=\d)/g, '.');
}

/** With both letters to part them, "39 44 21 N 104 59.4 W" needs no marks for its minutes and seconds. */
const withMarks = (text: string) =>
  /[NS]/.test(text) && /[EW]/.test(text)
    ? text.replace(UNMARKED, (_, degrees, minutes, seconds = 0) => `${degrees}°${minutes}'${seconds}"`)
    : text;

function angleOf([degrees = '', minutes = '0', seconds = '0']: (string | undefined)[], letter = ''): number {
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return roundTo(degrees.startsWith('-') || /[SW]/.test(letter) ? -size : size, 6);
}

/** Reads decimal degrees or degrees, minutes and seconds. Null when the text is not coordinates. */
export function readTypedPosition(text: string): TypedPosition | null {
  const typed = withMarks(tidy(text));
  const parts = LETTER_AFTER.exec(typed) ?? LETTER_BEFORE.exec(typed);
  if (!parts) return null;

  const letters = typed.replace(/[^NSEW]/g, '');
  if (!/^([NS][EW]|[EW][NS])?$/.test(letters)) return { fault: 'Give one of N or S, and one of E or W.' };
  if ([parts[2], parts[3], parts[5], parts[6]].some((part) => Number(part) >= 60)) {
    return { fault: 'Minutes and seconds run from 0 to 59.' };
  }

  const [first, second] = [angleOf(parts.slice(1, 4), letters[0]), angleOf(parts.slice(4, 7), letters[1])];
  const [lat, lon] = /^[EW]/.test(letters) ? [second, first] : [first, second];
  if (Math.abs(lat) > 90) return { fault: 'Latitude comes first, and runs from -90 to 90.' };
  if (Math.abs(lon) > 180) return { fault: 'Longitude runs from -180 to 180.' };
  return { position: { lat, lon } };
}

export const writePosition = ({ lat, lon }: Coordinates): string =>
  `${roundTo(Math.abs(lat), 3)}° ${lat < 0 ? 'S' : 'N'}, ${roundTo(Math.abs(lon), 3)}° ${lon < 0 ? 'W' : 'E'}`;
