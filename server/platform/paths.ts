import { fileURLToPath } from 'node:url';

/** A path in the repository. This file and the bundle in server/dist both lie two folders deep. */
export const projectPath = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));
