-- Accounts and sessions. Requests can reach nothing in `private`.

create schema private;
alter default privileges revoke execute on functions from public;

-- Column defaults use it, so it belongs to the tables.
create function viewer_id() returns uuid language sql stable
return nullif(current_setting('app.viewer_id', true), '')::uuid;

create table users (
  id uuid primary key default gen_random_uuid(),
  username text not null check (username ~ '^[A-Za-z0-9_]{3,20}$'),
  username_key text collate "C" not null generated always as (lower(username collate "C")) stored,
  is_moderator boolean not null default false,
  shelf_public boolean not null default true,
  created_at timestamptz(3) not null default now(),
  constraint username_taken unique (username_key)
);
alter table users enable row level security;

create table private.credentials (
  user_id uuid primary key references users on delete cascade,
  email text not null,
  -- Folded by the server, because lower() depends on the database's locale.
  email_key text not null constraint email_taken unique,
  password_hash text not null,
  reset_code_hash text,
  reset_code_expires_at timestamptz(3)
);
alter table private.credentials enable row level security;

create table private.sessions (
  token_hash text collate "C" primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz(3) not null default now()
);
create index on private.sessions (user_id);
alter table private.sessions enable row level security;

-- Guesses at a password or reset code that have not been followed by a right one.
create table private.sign_in_attempts (
  id uuid primary key default gen_random_uuid(),
  email_hash bytea not null,
  client_hash bytea not null,
  made_at timestamptz(3) not null default now()
);
create index on private.sign_in_attempts (email_hash);
create index on private.sign_in_attempts (client_hash);
alter table private.sign_in_attempts enable row level security;
