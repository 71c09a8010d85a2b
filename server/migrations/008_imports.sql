-- Spreadsheets on their way in. Rows are kept only until the commit.

create table imports (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default viewer_id() references users on delete cascade,
  status text not null default 'matching' check (status in ('matching', 'ready', 'done')),
  -- A hash of the cells, for noticing the same file again.
  fingerprint text not null,
  -- The headers, what each one means, and the order of dates.
  layout jsonb not null,
  -- Goes up when the layout changes, so that matching that was under way is thrown out.
  revision int not null default 1,
  row_count int not null,
  copy_count int,
  created_at timestamptz(3) not null default now(),
  committed_at timestamptz(3)
);
create index on imports (owner_id, created_at, id);
alter table imports enable row level security;

alter table copies add foreign key (import_id) references imports on delete set null;

create table import_rows (
  import_id uuid not null references imports on delete cascade,
  line int not null,
  owner_id uuid not null default viewer_id(),
  cells jsonb not null,
  -- The user put it back in after it was left out.
  forced boolean not null default false,
  state text not null default 'unread'
    check (state in ('unread', 'matched', 'needs_choice', 'waiting', 'left_out')),
  -- What the preview shows, and the copy that it will become.
  reading jsonb,
  -- Null on a matched row means a new hand-added title.
  movie_id uuid references movies,
  edition_id uuid references editions,
  primary key (import_id, line)
);
create index on import_rows (import_id, state, line);
create index on import_rows (movie_id) where movie_id is not null;
alter table import_rows enable row level security;
