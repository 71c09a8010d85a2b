-- VCRs, the feed, and scheduled jobs.

create table vcrs (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default viewer_id() references users on delete cascade,
  brand text not null check (length(brand) between 1 and 200),
  model text not null default '' check (length(model) <= 200),
  hifi boolean not null default false,
  notes text check (length(notes) <= 5000),
  created_at timestamptz(3) not null default now()
);
create index on vcrs (owner_id, created_at, id);
alter table vcrs enable row level security;

create table feed_events (
  id uuid primary key default gen_random_uuid(),
  actor_id uuid not null references users on delete cascade,
  type text not null
    check (type in ('copy_added', 'review_posted', 'top10_changed', 'copies_imported')),
  -- A copy, a review, the actor (whose Top 10 it is) or an import.
  subject_id uuid not null,
  -- For an import: how many of its copies are still on the shelf.
  copy_count int,
  -- The clock, not the transaction's start, keeps an event above those that were already read.
  created_at timestamptz(3) not null default clock_timestamp()
);
create index on feed_events (actor_id, created_at, id);
create index on feed_events (actor_id, created_at, id) where type = 'review_posted';
create index on feed_events (subject_id);
create unique index on feed_events (actor_id, subject_id) where type = 'copies_imported';
alter table feed_events enable row level security;

create table private.job_runs (name text primary key, started_at timestamptz(3) not null);
alter table private.job_runs enable row level security;
