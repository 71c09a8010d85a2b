-- What finding a movie by title needs.

create extension if not exists pg_trgm;

alter table movies
  add column imdb_id text,
  -- Original and alternative titles.
  add column other_titles text[] not null default '{}';
create index on movies (imdb_id) where imdb_id is not null;
create index on movies (cached_at) where tmdb_id is not null;

-- The server folds each title into a few keys of letters and digits. `whole` keys spell a whole
-- title; the others start at one of its later words.
create table private.title_keys (
  movie_id uuid not null references movies on delete cascade,
  key text collate "C" not null,
  whole boolean not null,
  primary key (movie_id, key)
);
create index on private.title_keys (whole, key) include (movie_id);
create index on private.title_keys (length(key), key) where whole;
create index on private.title_keys (length(key), reverse(key)) where whole;
create index on private.title_keys using gin (key gin_trgm_ops) with (fastupdate = off) where whole;
alter table private.title_keys enable row level security;
