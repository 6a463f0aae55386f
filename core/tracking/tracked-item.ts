// SEED
import * as z from 'zod';

export const trackedItemSchema = z.object({ id: z.string().max(100) });
export type TrackedItem = z.infer<typeof trackedItemSchema>;
