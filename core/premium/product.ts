import * as z from 'zod';

export const productIdSchema = z.enum(['monthly', 'yearly', 'lifetime']);
export type ProductId = z.infer<typeof productIdSchema>;

export const productSchema = z.object({
  id: productIdSchema,
  /** As the store writes it for this buyer, such as "$19.99". */
  displayPrice: z.string(),
  /** The same price as a number, to compare plans. */
  price: z.number(),
  /** Null when there is no trial, or this buyer has had it. */
  trialDays: z.int().positive().nullable(),
});

export type Product = z.infer<typeof productSchema>;
