-- What upgrades and syncing keep track of.

-- Each version of server/schema that has been applied.
create table schema_code (
  checksum text not null,
  release text not null,
  is_in_place boolean not null default true
);
alter table schema_code enable row level security;

create index on deleted_copies (owner_id, changed_xid);

-- How many runs in a row have started and not succeeded.
alter table private.job_runs add column unfinished_runs int not null default 0;

-- This migration's step builds private.title_keys again, so that initials fold into one word, and a
-- script without spaces is found from any character.
