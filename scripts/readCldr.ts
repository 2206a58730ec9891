import { z } from 'zod/v3';
import { installData } from './installData';

export const VERSION = '48.2.0';

const PARTS = ['core', 'bcp47', 'dates-full', 'localenames-full', 'numbers-full'];

const read = installData(...PARTS.map((part) => `cldr-${part}@${VERSION}`));

export const labels = z.record(z.string());

export const valueAt = (tree: unknown, path: string[]) =>
  path.reduce((node, key) => z.record(z.unknown()).optional().parse(node)?.[key], tree);

export const readAt = <Value>(file: string, path: string[], schema: z.ZodType<Value>) =>
  schema.parse(valueAt(read(file), path));
