import { capitalize } from '@/core/format/words';
import type { Alert } from './alert';

interface Paragraph {
  /** "What", from the NWS's "* WHAT...". */
  label: string | null;
  text: string;
}

/** The NWS breaks its lines near this width, a habit from teleprinters. */
const TELEPRINTER_WIDTH = 62;
const WIDEST_WRAPPED_LINE = 80;
const LABEL = /^(?:\* )?([A-Z][A-Z /]{2,40})\.\.\.\s*(\S[^]*)$/;

/** Joins only lines that were broken for lack of room, so that lists and tables keep their shape. */
function unwrap(block: string): string {
  const lines = block.split('\n').map((line) => line.trim());
  if (lines.some((line) => line.length > WIDEST_WRAPPED_LINE)) return lines.join('\n');
  return lines.reduce((text, line, index) => {
    const wasFull = `${lines[index - 1]} ${line.split(' ')[0]}`.length > TELEPRINTER_WIDTH;
    return `${text}${wasFull && !/^[-*] /.test(line) ? ' ' : '\n'}${line}`;
  });
}

/** An agency's text laid out for a narrow screen. Every word stays as it was written. */
export function paragraphsOf(agencyText: string): Paragraph[] {
  return agencyText
    .split(/\n\s*\n/)
    .map((block) => unwrap(block.trim()))
    .filter(Boolean)
    .map((block) => {
      const [, label, text] = LABEL.exec(block) ?? [];
      return label && text
        ? { label: capitalize(label.toLowerCase()), text }
        : { label: null, text: block.replace(/^\* /, '') };
    });
}

const sentencesOf = (text = '') => text.replace(/\s+/g, ' ').match(/\S.{11,}?[.!?](?= |$)|\S.*$/g) ?? [];

/** One text can serve a watch and a warning together, and a sentence about the other would mislead. */
const firstAbout = (event: string, paragraph?: Paragraph) =>
  sentencesOf(paragraph?.text).find(
    (sentence) => sentence.includes(event) || !/Warning|Watch|Advisory/.test(sentence),
  );

/** The hazard and the first thing to do, in the agency's own words. */
export function gistOf({
  event,
  description,
  instruction,
}: Pick<Alert, 'event' | 'description' | 'instruction'>): string {
  const paragraphs = paragraphsOf(description);
  const hazard = paragraphs.find(({ label }) => label === 'What' || label === 'Hazard');
  // Some marine alerts carry a whole routine forecast, whose opening says nothing of the hazard.
  const opening = /Waters Forecast|^(Wind|Sea) forecasts /im.test(description)
    ? undefined
    : paragraphs.find(({ text }) => /[a-z)][.!](\s|$)/.test(text));
  const [advice] = paragraphsOf(instruction ?? '');
  return [hazard ?? opening, advice].flatMap((paragraph) => firstAbout(event, paragraph) ?? []).join(' ');
}
