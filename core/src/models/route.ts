import { z } from 'zod';

export const legSchema = z.object({
  type: z.enum(['walk', 'wait', 'ride', 'transfer']),
  seconds: z.number(),
  fromId: z.string(),
  toId: z.string(),
  lineId: z.string().nullable(),
});
export type Leg = z.infer<typeof legSchema>;

export const routeSchema = z.object({
  id: z.string(),
  legs: z.array(legSchema),
  totalSeconds: z.number(),
});
export type Route = z.infer<typeof routeSchema>;
