import * as z from 'zod';
import { isObject, type JsonObject } from '../json';
import { standInsFor } from './standIns';

/** Marks a choice that this app does not know. It rises until something can do without it. */
const UNKNOWN = Symbol('unknown');

function mendFields(shape: z.core.$ZodShape, value: JsonObject, standIns: JsonObject): unknown {
  const mended = { ...value };
  for (const [name, schema] of Object.entries(shape)) {
    const field = mend(schema, value[name]);
    const isMissing = field === undefined && !(schema instanceof z.ZodOptional);
    if ((field === UNKNOWN || isMissing) && name in standIns) mended[name] = standIns[name];
    else if (field === UNKNOWN) return UNKNOWN;
    else if (field !== undefined) mended[name] = field;
  }
  return mended;
}

function mendList({ element }: z.ZodArray, value: unknown[]): unknown {
  const known = value.map((item) => mend(element, item)).filter((item) => item !== UNKNOWN);
  // Rows can be left out. Bare choices cannot, since their places may mean something.
  return element instanceof z.ZodEnum && known.length < value.length ? UNKNOWN : known;
}

/** A row that fits no option is unknown, unless its tag names one: then it is broken. */
function mendUnion(schema: z.ZodUnion, value: unknown): unknown {
  const isTagged = schema instanceof z.ZodDiscriminatedUnion;
  for (const option of schema.options) {
    const mended = mend(option, value);
    if (mended !== UNKNOWN && (isTagged || z.safeParse(option, mended).success)) return mended;
  }
  return UNKNOWN;
}

/** A count for each choice, say: unknown choices are left out. */
function mendRecord({ keyType, valueType }: z.ZodRecord, value: JsonObject): unknown {
  const names = keyType instanceof z.ZodEnum ? keyType.options : Object.keys(value);
  return Object.fromEntries(names.map((name) => [name, mend(valueType, value[name])]));
}

/** Changes only what another version would explain. Anything else is left for the schema to refuse. */
function mend(schema: z.core.$ZodType, value: unknown): unknown {
  if (value == null) return value;
  if (schema instanceof z.ZodOptional) return mend(schema.unwrap(), value);
  if (schema instanceof z.ZodNullable) {
    const mended = mend(schema.unwrap(), value);
    return mended === UNKNOWN ? null : mended;
  }
  if (schema instanceof z.ZodEnum || schema instanceof z.ZodLiteral) {
    return schema.safeParse(value).success ? value : UNKNOWN;
  }
  if (schema instanceof z.ZodUnion) return mendUnion(schema, value);
  if (schema instanceof z.ZodArray && Array.isArray(value)) return mendList(schema, value);
  if (schema instanceof z.ZodRecord && isObject(value)) return mendRecord(schema, value);
  if (schema instanceof z.ZodObject && isObject(value)) {
    return mendFields(schema.shape, value, standInsFor(schema));
  }
  return value;
}

/**
 * Reads what a newer server sent, or an earlier app cached. A missing field or an unknown choice reads as its
 * stand-in. Where it has none, the nearest thing that may be null is null, or else the row that
 * holds it is left out of its list. The result always fits the contract's strict schema.
 */
export function parseAcrossVersions<Value>(
  schema: z.ZodType<Value>,
  json: unknown,
): z.ZodSafeParseResult<Value> {
  const exact = schema.safeParse(json);
  if (exact.success) return exact;
  const mended = mend(schema, json);
  return mended === UNKNOWN ? exact : schema.safeParse(mended);
}
