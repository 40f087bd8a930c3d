import { z } from 'zod';

export const settingsSchema = z.object({
  clock24h: z.boolean(),
  showOffset: z.boolean(),
});
export type Settings = Readonly<z.infer<typeof settingsSchema>>;

export const DEFAULT_SETTINGS: Settings = { clock24h: true, showOffset: true };
