import { expect, test } from 'vitest';
import { migrate } from '../../server/db/migrate';
import { thisRelease } from '../../server/db/release';
import { serverForFile } from '../support/serverForFile';

const { server } = await serverForFile();

const NO_USERS =
  'migrations schema_code private.instance private.job_runs private.invitations barcode_hints private.title_keys';
const SIGN_IN = 'private.credentials private.sessions private.sign_in_attempts';
const BOOKKEEPING = 'private.usage private.remains private.repair_moves';

const withTrigger = (name: string) => `select tgrelid from pg_trigger where tgname ~ '${name}'`;

/** For each rule, the tables that it covers, and those that need not be, by the reason. */
const RULES = {
  suspension: {
    covered: withTrigger('^refuse_suspended$'),
    exempt: {
      'no request writes them for a user': `${NO_USERS} ${BOOKKEEPING}`,
      'a suspended collector may sign in and block': `${SIGN_IN} blocks`,
      'they follow from writes that are checked': 'changes copy_changes deleted_copies feed_events',
    },
  },
  quota: {
    covered: withTrigger('^count_(insert|changes)$'),
    exempt: {
      'they are not an account’s': `${NO_USERS} decisions`,
      'they hold a few short rows for a user or a pair': `users ${SIGN_IN} friendships follows blocks top_ten_entries`,
      'they follow from rows that are counted': `${BOOKKEEPING} copy_changes feed_events edition_submissions`,
    },
  },
  export: {
    covered: `with recursive read (oid) as (
        select unnest('{account_items, copy_documents, history_documents}'::regclass[])::oid
        union select refobjid from pg_depend where objid = 'account_document'::regproc
        union select refobjid from read join pg_rewrite r on ev_class = read.oid join pg_depend on objid = r.oid
      )
      table read`,
    exempt: {
      'they are not an account’s': NO_USERS,
      'they are secrets, apart from the address, which is exported': SIGN_IN,
      'they repeat what is exported': `${BOOKKEEPING} feed_events`,
      'they are the file that the collector has': 'import_rows',
      'a function reads them for it': 'blocks',
    },
  },
  deletion: {
    covered: `with recursive owned (oid) as (
        select 'users'::regclass::oid
        union select conrelid from owned join pg_constraint on confrelid = owned.oid and confdeltype = 'c'
      )
      table owned`,
    exempt: {
      'they are not an account’s': NO_USERS,
      'they stay in the catalog, without a name': 'movies editions edition_submissions suggestions',
      'code deletes them': 'copy_changes private.sign_in_attempts',
    },
  },
};

async function uncovered() {
  const gaps = [];
  for (const [rule, { covered, exempt }] of Object.entries(RULES)) {
    const tables = await server.operator.query<{
      name: string;
    }>(`select oid::regclass as name from pg_class
      where relkind = 'r' and relnamespace::regnamespace::text in ('public', 'private') and oid not in (${covered})`);
    const excused = Object.values(exempt).join(' ').split(' ');
    gaps.push(...tables.flatMap(({ name }) => (excused.includes(name) ? [] : `${rule}: ${name}`)));
  }
  return gaps;
}

test('suspension, the quota, the export and deletion cover every table that is not exempt by name', async () => {
  expect(await uncovered()).toEqual([]);
});

test('a new table refuses a suspended collector by itself, and is named until the rest cover it', async () => {
  const release = thisRelease();
  release.migrations.push({
    name: '999_loans.sql',
    sql: 'create table loans (owner_id uuid references users)',
  });
  await server.operator.transaction((query) => migrate(query, release));
  expect(await uncovered()).toEqual(['quota: loans', 'export: loans', 'deletion: loans']);
});
