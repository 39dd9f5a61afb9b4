import { existsSync } from 'node:fs';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .default('postgres://postgres:postgres@localhost:5432/bora'),
  /** The default lets a phone on the same network connect. */
  DEV_HOST: z.enum(['lan', 'localhost']).default('lan'),
  RELAY_PORT: portSchema.default(3000),
  SIMULATOR_PORT: portSchema.default(3001),
  METRO_PORT: portSchema.default(8081),
  SIMULATOR_SEED: z.coerce.number().int().default(1),
  BASEMAP_PMTILES_PATH: z.string().refine(existsSync, 'the file does not exist').optional(),
});
export type DevConfig = z.infer<typeof environmentSchema>;
export type HostMode = DevConfig['DEV_HOST'];

export function parseDevConfig(environment: Record<string, string | undefined>): DevConfig {
  const result = environmentSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(problems.join('\n'));
}
