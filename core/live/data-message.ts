import { liveContentSchema, type LiveContent } from './content';

/** The data of the silent push that draws Android's ongoing notification. Null ends it. */
export const writeLiveData = (content: LiveContent | null): Record<string, string> => ({
  livePrecipitation: JSON.stringify(content),
});

/** Undefined for any other push, and for content of a version that this app does not know. */
export function readLiveData({ livePrecipitation }: Record<string, unknown>): LiveContent | null | undefined {
  if (typeof livePrecipitation !== 'string') return undefined;
  return liveContentSchema.nullable().safeParse(JSON.parse(livePrecipitation)).data;
}
