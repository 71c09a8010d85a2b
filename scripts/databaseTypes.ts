import { format, resolveConfig } from 'prettier';
import { RESTRICTED_ROLE } from '../server/db/engine';
import type { Query } from '../server/db/operator';

export const TYPES_FILE = 'server/db/generated.ts';

interface Column {
  relation: string;
  name: string;
  type: string;
  is_nullable: boolean;
  has_default: boolean;
  /** The text of a check that lists its values. */
  choices: string | null;
}

interface SqlFunction {
  name: string;
  args: { name: string; type: string }[] | null;
  result: string;
}

// A view does not say which of its columns can be null, so they are typed as if none could.
const COLUMNS = `
  select relname as relation, attname as name, atttypid::regtype as type,
    relkind = 'r' and not attnotnull as is_nullable, atthasdef as has_default,
    (
      select pg_get_constraintdef(oid) from pg_constraint
      where conrelid = attrelid and conkey = array[attnum] and pg_get_constraintdef(oid) ~ '= ANY'
    ) as choices
  from pg_class join pg_attribute on attrelid = oid and attnum > 0 and not attisdropped
  where relnamespace = 'public'::regnamespace and relkind in ('r', 'v')
    and has_column_privilege('${RESTRICTED_ROLE}', oid, attnum, 'select')
  order by relname, attnum`;

const FUNCTIONS = `
  select proname as name, prorettype::regtype as result,
    (
      select json_agg(json_build_object('name', proargnames[place], 'type', type::regtype) order by place)
      from unnest(proargtypes) with ordinality as argument (type, place)
    ) as args
  from pg_proc
  where pronamespace = 'public'::regnamespace and has_function_privilege('${RESTRICTED_ROLE}', oid, 'execute')
    and not exists (select from pg_depend where objid = oid and deptype = 'e')
  order by proname`;

// As the driver gives them: timestamps, dates and decimals are text.
function typeOf(sqlType: string, place?: string): string {
  if (sqlType.endsWith('[]')) return `${typeOf(sqlType.slice(0, -2), place)}[]`;
  if (sqlType.startsWith('json')) return place ? `Json<'${place}'>` : 'object | string';
  if (/int(eger)?$|^double/.test(sqlType)) return 'number';
  return ['boolean', 'void'].includes(sqlType) ? sqlType : 'string';
}

function columnLine({ relation, name, type, is_nullable, has_default, choices }: Column): string {
  const value = choices?.match(/'\w+'/g)?.join(' | ') ?? typeOf(type, `${relation}.${name}`);
  const stored = is_nullable && !type.startsWith('json') ? `${value} | null` : value;
  return `${name}: ${has_default ? `Generated<${stored}>` : stored};`;
}

function functionLine({ name, args, result }: SqlFunction): string {
  const parameters = (args ?? []).map((arg) => `${arg.name}: ${typeOf(arg.type)} | null`);
  return `${name}: (...args: [${parameters.join(', ')}]) => ${typeOf(result, name)};`;
}

/** The source of the types for all that a request may reach in a migrated database. */
export async function databaseTypes(query: Query): Promise<string> {
  const columns = await query<Column>(COLUMNS);
  const tables = [...new Set(columns.map(({ relation }) => relation))].map((name) => {
    const own = columns.filter(({ relation }) => relation === name);
    return `${name}: {\n${own.map(columnLine).join('\n')}\n};`;
  });
  const functions = (await query<SqlFunction>(FUNCTIONS)).map(functionLine);
  const source = `// Written by \`npm run generate\`, from the migrations and server/schema. Do not edit.
    import type { Generated } from 'kysely';
    import type { Json } from './jsonTypes';

    export interface Tables {\n${tables.join('\n')}\n}

    export interface SqlFunctions {\n${functions.join('\n')}\n}`;
  return format(source, { ...(await resolveConfig(TYPES_FILE)), filepath: TYPES_FILE });
}
