-- The Top 10.

create table top_ten_entries (
  user_id uuid not null references users on delete cascade,
  copy_id uuid primary key references copies on delete cascade,
  position smallint not null check (position between 1 and 10),
  unique (user_id, position) deferrable initially deferred
);
alter table top_ten_entries enable row level security;
