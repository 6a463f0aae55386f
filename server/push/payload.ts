import type { AlertMessage } from '@/core/push/message';
import { LARGEST_PAYLOAD_BYTES } from './sender';

const TITLE_BYTES = 300;
const BODY_BYTES = 2400;
/** JSON writes a control character as six. */
const MOST_BYTES_A_CHARACTER = 6;

export const fitsPayload = (json: string): boolean => Buffer.byteLength(json) <= LARGEST_PAYLOAD_BYTES;

function clipToBytes(text: string, mostBytes: number): string {
  if (text.length * MOST_BYTES_A_CHARACTER <= mostBytes) return text;
  let [clipped, bytes] = ['', 0];
  for (const character of text) {
    bytes += Buffer.byteLength(JSON.stringify(character)) - '""'.length;
    if (bytes > mostBytes) return `${clipped}…`;
    clipped += character;
  }
  return text;
}

/** A long notification is shortened rather than refused. */
export const fittedText = ({ title, body }: AlertMessage) => ({
  title: clipToBytes(title, TITLE_BYTES),
  body: clipToBytes(body, BODY_BYTES),
});
