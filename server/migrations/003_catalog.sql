-- The shared catalog: movies, their editions and their reviews.

create table movies (
  id uuid primary key default gen_random_uuid(),
  tmdb_id int unique check (tmdb_id > 0),
  title text not null check (length(title) between 1 and 300),
  release_year int check (release_year between 1870 and 2100),
  poster_path text,
  overview text not null default '',
  cached_at timestamptz(3) not null default now(),
  -- Who added it by hand.
  created_by uuid references users on delete set null,
  approved_edition_count int not null default 0,
  is_public boolean not null
    generated always as (tmdb_id is not null or approved_edition_count > 0) stored,
  changed_xid xid8 not null default pg_current_xact_id()
);
create index on movies (created_by) where created_by is not null;
create index on movies (changed_xid);
alter table movies enable row level security;

create table editions (
  id uuid primary key default gen_random_uuid(),
  movie_id uuid not null references movies,
  studio text not null default '' check (length(studio) <= 200),
  distributor text not null default '' check (length(distributor) <= 200),
  release_year int check (release_year between 1870 and 2100),
  catalog_number text check (length(catalog_number) <= 200),
  -- As it was entered. A lookup asks for every spelling of the number.
  barcode text collate "C" check (barcode ~ '^[0-9]{8,14}$'),
  case_type text not null default 'other' check (case_type in ('clamshell', 'slipcase', 'other')),
  big_box boolean not null default false,
  market text not null default 'unknown' check (market in ('rental', 'sell_through', 'unknown')),
  hifi_stereo boolean not null default false,
  screener boolean not null default false,
  variant_label text check (length(variant_label) <= 200),
  extra_notes text check (length(extra_notes) <= 5000),
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  version int not null default 1,
  created_at timestamptz(3) not null default now(),
  changed_xid xid8 not null default pg_current_xact_id(),
  unique (movie_id, id)
);
create index on editions (barcode) where barcode is not null;
create index on editions (changed_xid);

-- Who submitted an edition and what they were told. Row rules cannot hide columns, so this is a
-- table of its own.
create table edition_submissions (
  edition_id uuid primary key references editions on delete cascade,
  created_by uuid references users on delete set null,
  reviewed_by uuid references users on delete set null,
  review_note text,
  duplicate_of uuid references editions
);
create index on edition_submissions (created_by);
create index on edition_submissions (reviewed_by) where reviewed_by is not null;
alter table edition_submissions enable row level security;

alter table editions enable row level security;

create table reviews (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null default viewer_id() references users on delete cascade,
  movie_id uuid not null references movies,
  rating smallint not null check (rating between 1 and 10),
  body text check (length(body) <= 5000),
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  unique (user_id, movie_id)
);
create index on reviews (movie_id, created_at, id) include (rating);
alter table reviews enable row level security;
