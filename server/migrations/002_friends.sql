-- Friends and follows.

create table friendships (
  id uuid primary key default gen_random_uuid(),
  requester_id uuid not null references users on delete cascade,
  addressee_id uuid not null references users on delete cascade,
  status text not null default 'pending' check (status in ('pending', 'accepted', 'declined')),
  created_at timestamptz(3) not null default now(),
  constraint not_own_friend check (requester_id <> addressee_id)
);
create unique index one_friendship_per_pair
  on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
create index on friendships (requester_id);
create index on friendships (addressee_id);
alter table friendships enable row level security;

create table follows (
  follower_id uuid not null default viewer_id() references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  constraint not_own_follower check (follower_id <> followee_id)
);
create index on follows (followee_id);
alter table follows enable row level security;
