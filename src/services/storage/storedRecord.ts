import * as v from 'valibot';

/** The format of every stored record. docs/storage.md says how to change it. */
const FORMAT_VERSION = 1;

const envelopeSchema = v.object({ formatVersion: v.literal(FORMAT_VERSION), data: v.unknown() });

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns `undefined` when `text` is absent, not JSON, of another format, or fails `schema`. */
export function parseRecord<Data>(
  text: string | null,
  schema: v.GenericSchema<unknown, Data>,
): Data | undefined {
  if (text === null) return undefined;
  try {
    return v.parse(schema, v.parse(envelopeSchema, JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}
