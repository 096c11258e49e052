import { z } from 'zod';

/** A document id. The character set keeps an id from a caller within one path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,255}$/);
