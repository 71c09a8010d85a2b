-- Locations, tags, marks and wants.

alter table copies
  add column mold boolean not null default false,
  add column for_trade boolean not null default false,
  add column hidden boolean not null default false;

alter table copy_details
  add column location text check (length(location) <= 200),
  add column tags text[] not null default '{}' check (cardinality(tags) <= 50);

create table wants (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default viewer_id() references users on delete cascade,
  movie_id uuid not null references movies,
  -- Null when any edition will do.
  edition_id uuid,
  note text check (length(note) <= 5000),
  import_id uuid references imports on delete set null,
  created_at timestamptz(3) not null default now(),
  changed_xid xid8 not null default pg_current_xact_id(),
  foreign key (movie_id, edition_id) references editions (movie_id, id)
    on update cascade on delete set null (edition_id)
);
create index on wants (owner_id, created_at, id);
create index on wants (movie_id, owner_id);
create index on wants (import_id) where import_id is not null;
alter table wants enable row level security;

alter table imports add column want_count int not null default 0;
