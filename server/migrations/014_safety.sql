-- Blocks, reports, suspensions, invitations, and what each account stores.

-- Null unless the account is suspended, or the review removed.
alter table users add column suspension_note text check (length(suspension_note) <= 500);
create index on users (id) where suspension_note is not null;
alter table reviews add column removal_note text check (length(removal_note) <= 500);

create table blocks (
  blocker_id uuid not null default viewer_id() references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  constraint not_own_blocker check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);
alter table blocks enable row level security;

alter table decisions
  -- Whose conduct it was about, and the words in question.
  add column person_id uuid references users on delete cascade,
  add column quote text,
  add column review_id uuid references reviews on delete set null,
  add column by_operator boolean not null default false;
create index on decisions (person_id) where person_id is not null;
create index on decisions (review_id) where review_id is not null;

create table reports (
  id uuid primary key,
  reporter_id uuid not null default viewer_id() references users on delete cascade,
  target_type text not null check (target_type in ('review', 'user', 'edition', 'movie')),
  target_id uuid not null,
  reason text not null check (length(trim(reason)) between 1 and 500),
  -- Who wrote what was reported, and what it said then.
  person_id uuid references users on delete set null,
  quote text,
  -- Null while it is open.
  decision_id uuid references decisions on delete cascade,
  created_at timestamptz(3) not null default now(),
  review_id uuid references reviews on delete cascade
    generated always as (case target_type when 'review' then target_id end) stored,
  user_id uuid references users on delete cascade
    generated always as (case target_type when 'user' then target_id end) stored,
  edition_id uuid references editions on delete cascade
    generated always as (case target_type when 'edition' then target_id end) stored,
  movie_id uuid references movies on delete cascade
    generated always as (case target_type when 'movie' then target_id end) stored
);
create index on reports (reporter_id, target_id);
create index on reports (decision_id, created_at, id);
create index on reports (person_id);
create index on reports (review_id);
create index on reports (user_id);
create index on reports (edition_id);
create index on reports (movie_id);
alter table reports enable row level security;

create table private.invitations (code_hash text primary key, expires_at timestamptz(3) not null);
alter table private.invitations enable row level security;

alter table private.sign_in_attempts add column purpose text not null default 'sign-in';

-- Counted afresh whenever the SQL code is applied, so backups leave it out.
create table private.usage (
  user_id uuid primary key references users on delete cascade,
  copies bigint not null,
  bytes bigint not null
);
alter table private.usage enable row level security;
