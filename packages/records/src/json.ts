/** Stored or received JSON, checked against a schema. */
import type { z } from 'zod';

/** Null where the text is not JSON of that shape. */
export function parseJsonAs<Value>(shape: z.ZodType<Value>, text: string): Value | null {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
