import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

const errorFieldsSchema = z
  .object({
    name: z.string().optional(),
    code: z.union([z.string(), z.number()]).optional(),
    message: z.string().default(''),
    stack: z.string().default(''),
  })
  .catch({ message: '', stack: '' });

/**
 * Logs the type, code and stack frames of `error`. Its message and cause are omitted, because those of
 * HTTP clients and validators quote URLs, tokens, coordinates and users' text.
 */
export function logError(operation: string, error: unknown): void {
  const { name, code, message, stack } = errorFieldsSchema.parse(error);
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  logger.write({
    severity: 'ERROR',
    message: `${operation} failed`,
    errorName: name,
    errorCode: code,
    frames,
  });
}
