import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** Tests on the agencies' real replies run only when RECORDINGS names their folder. */
export const hasRecordings = Boolean(process.env.RECORDINGS);

export const recordingPath = (path: string) => resolve(process.env.RECORDINGS ?? '', path);

export const readRecording = (path: string) => readFileSync(recordingPath(path));
