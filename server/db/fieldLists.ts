import pg from 'pg';
import {
  COPY_FIELDS,
  PRIVATE_COPY_FIELDS,
  SHARED_COPY_FIELDS,
} from '../../src/utils/contract/fields/copyFields';
import {
  EDITION_FIELD_NAMES,
  EDITION_TEXT_FIELDS,
} from '../../src/utils/contract/fields/editionFields';
import { columnOf } from '../../src/utils/contract/fields/fieldTable';

type List = (prefix: string) => string;

const columns =
  (names: string[]): List =>
  (prefix) =>
    names.map((name) => prefix + name).join(', ');

/** As a reply has them. A copy may have no details, and nobody but its owner sees them. */
const privateCopyValues: List = (prefix) =>
  PRIVATE_COPY_FIELDS.map((name) => {
    const { kind, default: blank } = COPY_FIELDS[name];
    const value = `${prefix}${name}${kind === 'price' ? '::text' : ''}`;
    return blank === null
      ? value
      : `coalesce(${value}, ${pg.escapeLiteral(kind === 'tags' ? '{}' : String(blank))}) as ${name}`;
  }).join(', ');

const LISTS: Record<string, List> = {
  edition_fields: columns(EDITION_FIELD_NAMES),
  edition_text_fields: columns(EDITION_TEXT_FIELDS),
  shared_copy_fields: columns(SHARED_COPY_FIELDS),
  private_copy_fields: columns(PRIVATE_COPY_FIELDS),
  private_copy_values: privateCopyValues,
  copy_defaults: () =>
    `${pg.escapeLiteral(JSON.stringify(columnOf(COPY_FIELDS, 'default')))}::jsonb`,
};

/** Writes the field tables' columns in place of `{{list}}`, or of `{{alias.list}}`. */
export function withFieldLists(sql: string): string {
  return sql.replace(/\{\{(\w+\.|)(\w+)\}\}/g, (_, prefix: string, name: string) => {
    const list = LISTS[name];
    if (!list) throw new Error(`There is no field list named ${name}.`);
    return list(prefix);
  });
}
