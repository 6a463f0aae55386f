// SEED
import * as z from 'zod';

export const ruleSchema = z.object({ id: z.string().max(100) });
export type Rule = z.infer<typeof ruleSchema>;
