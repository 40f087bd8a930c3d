import type { z } from 'zod';

export interface Decoded<Value> {
  readonly value: Value;
  /** False if `value` lacks some or all of what was stored. */
  readonly isComplete: boolean;
}

export interface Decoder<Value> {
  /** The value of a key that has never been written. */
  readonly defaultValue: Value;
  decode(json: unknown): Decoded<Value>;
}

export function createValueDecoder<Value>(
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Decoder<Value> {
  return {
    defaultValue,
    decode(json) {
      const result = schema.safeParse(json);
      return {
        value: result.success ? result.data : defaultValue,
        isComplete: result.success,
      };
    },
  };
}

/** Validates each record alone, so that an invalid one hides no other. */
export function createListDecoder<Item>(
  schema: z.ZodType<Item>,
): Decoder<readonly Item[]> {
  return {
    defaultValue: [],
    decode(json) {
      if (!Array.isArray(json)) {
        return { value: [], isComplete: false };
      }
      const value = json.flatMap((record) => {
        const result = schema.safeParse(record);
        return result.success ? [result.data] : [];
      });
      return { value, isComplete: value.length === json.length };
    },
  };
}
