import pg from 'pg';
import { uniqueBy } from '../../src/utils/contract/common/groups';
import {
  COPY_FIELDS,
  groupOf,
  PRIVATE_COPY_FIELDS,
  SHARED_COPY_FIELDS,
  SUBJECT_FIELDS,
} from '../../src/utils/contract/fields/copyFields';
import {
  EDITION_FIELD_NAMES,
  EDITION_FIELDS,
  EDITION_TEXT_FIELDS,
} from '../../src/utils/contract/fields/editionFields';
import { columnOf, type Field } from '../../src/utils/contract/fields/fieldTable';
import { LIMITS } from '../../src/utils/contract/fields/limits';

type List = (prefix: string) => string;

const columns =
  (names: string[]): List =>
  (prefix) =>
    names.map((name) => prefix + name).join(', ');

const ROWS: Partial<Record<string, Field>> = COPY_FIELDS;
const TAPE = [...SUBJECT_FIELDS, ...SHARED_COPY_FIELDS, ...PRIVATE_COPY_FIELDS];
const json = (value: unknown): string => `${pg.escapeLiteral(JSON.stringify(value))}::jsonb`;

/** A price is text in JSON, so that it stays exact. */
const asSent = (prefix: string, name: string): string =>
  `${prefix}${name}${ROWS[name]?.kind === 'price' ? '::text' : ''}`;

/** A copy may have no row of details, and then has their defaults. */
const privateOrDefault =
  (valueOf: typeof asSent): List =>
  (prefix) =>
    PRIVATE_COPY_FIELDS.map((name) => {
      const { kind, default: blank } = COPY_FIELDS[name];
      const value = valueOf(prefix, name);
      return blank === null
        ? value
        : `coalesce(${value}, ${pg.escapeLiteral(kind === 'tags' ? '{}' : String(blank))}) as ${name}`;
    }).join(', ');

/** JSON of the fields in which the rows `was` and `now` differ. It is joined as text, which is quickest. */
const differingValues: List = (prefix) => {
  const members = uniqueBy(TAPE.map(groupOf), String).map((group) => {
    const values = group.map(
      (name) => `'"${name}":' || coalesce(to_json(${asSent(prefix, name)})::text, 'null')`,
    );
    const [was, now] = ['was.', 'now.'].map(columns(group));
    return `case when (${was}) is distinct from (${now}) then ${values.join(` || ',' || `)} end`;
  });
  return `('{' || concat_ws(',', ${members.join(', ')}) || '}')::jsonb`;
};

/** About the room that a row of details takes. Unlike the row's text, this does not read a long note. */
const detailsBytes: List = (prefix) =>
  ['edition_hint', 'confirmed_details', ...PRIVATE_COPY_FIELDS]
    .filter((name) => ['text', 'tags', undefined].includes(ROWS[name]?.kind))
    .map((name) => ` + coalesce(octet_length(${prefix}${name}::text), 0)`)
    .reduce((sum, term) => sum + term, '100');

const LISTS: Record<string, List> = {
  edition_fields: columns(EDITION_FIELD_NAMES),
  edition_text_fields: columns(EDITION_TEXT_FIELDS),
  shared_copy_fields: columns(SHARED_COPY_FIELDS),
  private_copy_fields: columns(PRIVATE_COPY_FIELDS),
  private_copy_values: privateOrDefault(asSent),
  private_copy_columns: privateOrDefault((prefix, name) => prefix + name),
  tape_fields: columns(TAPE),
  tape_members: (prefix) => TAPE.map((name) => `'${name}', ${asSent(prefix, name)}`).join(', '),
  details_bytes: detailsBytes,
  differing_values: differingValues,
  copy_defaults: () => json(columnOf(COPY_FIELDS, 'default')),
  edition_defaults: () => json(columnOf(EDITION_FIELDS, 'default')),
  field_groups: () => json(Object.fromEntries(TAPE.map((name) => [name, groupOf(name)]))),
  restorable_days: () => `${LIMITS.restorableDays}`,
  change_limits: () => json({ ...LIMITS.change, copies: LIMITS.copiesAtOnce }),
};

/** Writes the field tables' columns in place of `{{list}}`, or of `{{alias.list}}`. */
export function withFieldLists(sql: string): string {
  return sql.replace(/\{\{(\w+\.|)(\w+)\}\}/g, (_, prefix: string, name: string) => {
    const list = LISTS[name];
    if (!list) throw new Error(`There is no field list named ${name}.`);
    return list(prefix);
  });
}
