-- What upgrades and syncing keep track of.

-- Each version of server/schema that has been applied.
create table schema_code (
  checksum text not null,
  release text not null,
  is_in_place boolean not null default true
);
alter table schema_code enable row level security;

create index on deleted_copies (owner_id, changed_xid);
