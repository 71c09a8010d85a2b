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

-- A copy keeps the barcode on its own box, whatever its edition says.

alter table copy_details add column barcode text check (barcode ~ '^[0-9]{8,14}$');

with filled as (
  update copy_details set barcode = edition_hint ->> 'barcode'
  where edition_hint ->> 'barcode' ~ '^[0-9]{8,14}$'
  returning copy_id
)
update copies set changed_xid = pg_current_xact_id() where id in (select copy_id from filled);

-- Imports that update copies, keep the user's choices, and can be finished later.

-- What an imported row said that a hand-added title is, for matching it later.
alter table movies add column claimed_tmdb_id int;

alter table imports
  drop constraint imports_status_check,
  add check (status in ('matching', 'ready', 'done', 'failed')),
  add column source text not null default 'sheet' check (source in ('sheet', 'titles')),
  -- What of the file was not read.
  add column notice text,
  -- Why matching failed, where the owner can do something about it.
  add column failure text,
  add column changed_count int not null default 0,
  add column want_count int not null default 0,
  -- Set while a commit is under way. The copies that it has added so far show to nobody.
  add column staging_since timestamptz(3);
create index on imports (id) where staging_since is not null;

-- A copy that has not been edited since then goes with an undo.
alter table copies add column imported_at timestamptz(3);
update copies set imported_at = committed_at from imports where imports.id = import_id;

alter table import_rows
  drop constraint import_rows_state_check,
  add check (state in ('unread', 'matched', 'new_title', 'needs_choice', 'waiting', 'left_out')),
  -- What the user decided, which outlasts reading the row again.
  add column choice text check (choice in ('movie', 'new_title', 'leave_out')),
  -- The copy that it updates, or the hand-added title that it matches.
  add column copy_id uuid,
  add column title_id uuid,
  -- How many of its copies are on the shelf already.
  add column owned int not null default 0;

update import_rows set
  state = case when state = 'matched' and movie_id is null then 'new_title' else state end,
  choice = case
    when reading ->> 'reason' = 'You left it out.' then 'leave_out'
    when state = 'matched' and movie_id is not null then 'movie'
  end,
  reading = jsonb_set(reading, '{copy,barcode}', coalesce(reading #> '{copy,edition_hint,barcode}', 'null'));
set constraints all immediate;

alter table import_rows
  add column row_group text not null generated always as (
    case
      when state = 'left_out' and owned > 0 then 'owned'
      when state in ('matched', 'new_title') and reading ? 'want' then 'want'
      when state in ('matched', 'new_title') and copy_id is not null then 'update'
      else state
    end
  ) stored,
  add column copies_to_add int not null generated always as (
    case when state in ('matched', 'new_title') and num_nonnulls(copy_id, title_id, reading -> 'want') = 0
      then (reading ->> 'copies')::int - owned else 0
    end
  ) stored;
create index on import_rows (import_id, copy_id) where copy_id is not null;
create index on import_rows (edition_id) where edition_id is not null;

-- What the fields of a copy were before an import changed them.
create table import_updates (
  import_id uuid not null references imports on delete cascade,
  copy_id uuid not null references copies on delete cascade,
  owner_id uuid not null default viewer_id(),
  before jsonb not null,
  edited_before timestamptz(3) not null,
  edited_after timestamptz(3) not null,
  primary key (import_id, copy_id)
);
create index on import_updates (copy_id);
alter table import_updates enable row level security;
