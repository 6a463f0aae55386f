import * as z from 'zod';

export const INBOX_PATH = '/dev/push/inbox';
export const PERMISSION_PATH = '/dev/push/permission';

export const permissionSchema = z.object({ permission: z.enum(['denied', 'granted']).default('denied') });

const shownSchema = z.object({
  type: z.literal('alert'),
  title: z.string(),
  body: z.string(),
  path: z.string(),
});
export type ShownMessage = z.infer<typeof shownSchema>;

/** Messages that a phone would not show come as null. */
export const inboxSchema = z.array(
  z.object({ serial: z.number(), collapseId: z.string(), message: shownSchema.nullable().catch(null) }),
);
