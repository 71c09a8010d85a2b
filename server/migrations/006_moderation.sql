-- Corrections, and moderators' decisions.

-- Text without its letter case, spacing and punctuation. A stored column and two indexes hold its
-- results, so it belongs to the tables.
create function match_key(value text) returns text language sql immutable
return lower(regexp_replace(value, '[\s!-/:-@\[-`{-~\u00a0\u00b7\u2010-\u201f]', '', 'g'));

alter table editions add column catalog_key text collate "C"
  generated always as (match_key(distributor) || '/' || nullif(match_key(catalog_number), '')) stored;
create index on editions (catalog_key) where catalog_key is not null;
create index on editions ((match_key(studio) collate "C")) where status = 'approved';
create index on editions ((match_key(distributor) collate "C")) where status = 'approved';
create index on editions (created_at, id) where status = 'pending';

create table suggestions (
  id uuid primary key default gen_random_uuid(),
  target_type text not null check (target_type in ('edition', 'movie_link')),
  target_id uuid not null references editions,
  proposed_changes jsonb not null,
  -- What those fields were when it was made.
  base_values jsonb not null,
  reason text not null check (length(trim(reason)) between 10 and 500),
  author_id uuid default viewer_id() references users on delete set null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reviewer_id uuid references users on delete set null,
  review_note text,
  version int not null default 1,
  created_at timestamptz(3) not null default now(),
  pending_movie_id uuid references movies generated always as (
    case when status = 'pending' then (proposed_changes ->> 'movie_id')::uuid end
  ) stored
);
create index on suggestions (created_at, id) where status = 'pending';
create index on suggestions (author_id, created_at, id);
create index on suggestions (target_id);
create index on suggestions (reviewer_id) where reviewer_id is not null;
create index on suggestions (pending_movie_id) where pending_movie_id is not null;
alter table suggestions enable row level security;

create table decisions (
  id uuid primary key default gen_random_uuid(),
  edition_id uuid not null references editions,
  -- Null for a decision on the edition itself.
  suggestion_id uuid references suggestions,
  verdict text not null check (verdict in ('approved', 'rejected')),
  moderator_id uuid references users on delete set null,
  note text check (length(note) <= 500),
  before jsonb not null,
  after jsonb not null,
  -- The edition's version afterwards, which puts its decisions in order.
  edition_version int not null,
  created_at timestamptz(3) not null default now(),
  taken_back_at timestamptz(3),
  taken_back_by uuid references users on delete set null,
  -- Taking back a move needs the movie that the edition came from.
  former_movie_id uuid references movies generated always as ((before ->> 'movie_id')::uuid) stored
);
create index on decisions (created_at, id);
create index on decisions (edition_id);
create index on decisions (moderator_id);
create index on decisions (taken_back_by) where taken_back_by is not null;
create index on decisions (former_movie_id) where former_movie_id is not null;
alter table decisions enable row level security;
create index on edition_submissions (duplicate_of) where duplicate_of is not null;
