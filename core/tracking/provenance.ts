import * as z from 'zod';

/** `checkedAt` is the feed's last good reading. */
export const provenance = { checkedAt: z.iso.datetime(), credit: z.string() };
