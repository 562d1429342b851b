import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { SCHEMAS, type KeyType } from './keys';

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** Without a JIT, a compiled schema is over ten times as fast. */
export function compiled<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema))
    compiledSchemas.set(schema, z.compile(schema));
  return compiledSchemas.get(schema) as Schema;
}

export function isValid(type: KeyType, value: unknown): boolean {
  return z.validate(compiled<z.ZodType>(SCHEMAS[type]), value);
}

interface Salvage {
  value: unknown;
  /** The text of whatever is not valid. */
  unreadable: string[];
}

/** Reads stored text. In a list, a bad record costs only itself. */
export function salvage(type: KeyType, text: string): Salvage {
  const value = parseJson(text);
  if (isValid(type, value)) return { value, unreadable: [] };
  if (!Array.isArray(value) || !(SCHEMAS[type] instanceof z.ZodArray)) {
    return { value: undefined, unreadable: [text] };
  }
  const good = value.filter(record => isValid(type, [record]));
  return {
    value: good.length > 0 ? good : undefined,
    unreadable: value
      .filter(record => !good.includes(record))
      .map(record => JSON.stringify(record))
  };
}
