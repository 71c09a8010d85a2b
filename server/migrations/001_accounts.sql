-- Who is asking, and who may see whose shelf.
-- Requests run as vhs_app, which can reach nothing until it is granted, and nothing in `private`.

create schema private;
alter default privileges revoke execute on functions from public;
grant usage on schema public to vhs_app;

-- Raises an error that the API turns into a reply with this status, code and message.
create function refuse(status int, code text, message text, field text default '') returns void
language plpgsql as $$
begin
  raise exception using errcode = 'VH' || status, hint = code, message = message, column = field;
end $$;

create function iso(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Builds {items, next_cursor} from rows that were fetched with a limit of page_size + 1.
create function page_document(documents json[], times timestamptz[], ids uuid[], page_size int)
returns json language sql stable
return json_build_object(
  'items', coalesce(documents[:page_size], '{}'),
  'next_cursor', case when cardinality(ids) > page_size
    then (extract(epoch from times[page_size]) * 1000)::bigint::text || '_' || ids[page_size]::text
  end
);

create function viewer_id() returns uuid language sql stable
return nullif(current_setting('app.viewer_id', true), '')::uuid;

grant execute on function refuse, iso, page_document, viewer_id to vhs_app;

-- Users ------------------------------------------------------------------------------------------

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
create policy signed_in_read on users for select using ((select viewer_id()) is not null);
create policy own_update on users for update using (id = (select viewer_id()));
grant select, update (username, shelf_public) on users to vhs_app;

create view user_documents with (security_invoker) as
select u.id, to_json(document) as document
from users u, lateral (select u.id, u.username) document;
grant select on user_documents to vhs_app;

create function viewer_is_moderator() returns boolean language sql stable
return exists (select from users where id = viewer_id() and is_moderator);
grant execute on function viewer_is_moderator to vhs_app;

-- Secrets ----------------------------------------------------------------------------------------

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

create function private.session_lifetime() returns interval language sql immutable
return interval '90 days';

create function private.attempt_window() returns interval language sql immutable
return interval '15 minutes';

create function private.digest(value text) returns bytea language sql stable
return sha256(convert_to(value, 'UTF8'));

-- Every request's transaction starts here. A null hash means signed out.
create function enter_session(session_hash text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  viewer uuid;
  idle_for interval;
begin
  if session_hash is not null then
    select user_id, now() - last_used_at into viewer, idle_for
    from private.sessions where token_hash = session_hash;
    if not found or idle_for > private.session_lifetime() then
      perform refuse(401, 'signed_out', 'Your session has ended. Sign in again.');
    elsif idle_for > interval '1 day' then
      update private.sessions set last_used_at = now() where token_hash = session_hash;
    end if;
  end if;
  perform set_config('app.viewer_id', coalesce(viewer::text, ''), true);
  return viewer;
end $$;

create function me_document() returns json
language sql stable security definer set search_path = public, pg_temp as $$
  select to_json(me) from (
    select u.id, u.username, c.email, u.is_moderator, u.shelf_public, iso(u.created_at) as created_at
    from users u join private.credentials c on c.user_id = u.id
    where u.id = viewer_id()
  ) me
$$;

-- Signs the transaction in as the new session, and returns its user.
create function private.open_session(account uuid, session_hash text) returns json
language plpgsql as $$
begin
  insert into private.sessions (token_hash, user_id) values (session_hash, account);
  perform enter_session(session_hash);
  return me_document();
end $$;

create function sign_up(
  username text, email text, email_key text, password_hash text, session_hash text
) returns json language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account uuid;
begin
  insert into users (username) values (sign_up.username) returning id into account;
  insert into private.credentials (user_id, email, email_key, password_hash)
  values (account, sign_up.email, sign_up.email_key, sign_up.password_hash);
  return private.open_session(account, session_hash);
end $$;

-- Counts a guess before it is checked, so that guesses sent at once all count, and returns the
-- hash to check it against. Somebody who is signed in gets only their own.
create function begin_attempt(address_key text, client text) returns text
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  address bytea := private.digest(address_key);
  source bytea := private.digest(client);
begin
  perform pg_advisory_xact_lock(hashtextextended(address_key, 0));
  -- The limit for one address is the loosest, so that a stranger cannot easily lock its owner out.
  if (
    select count(*) filter (where email_hash = address and client_hash = source) >= 10
      or count(*) filter (where client_hash = source) >= 100
      or count(*) filter (where email_hash = address) >= 200
    from private.sign_in_attempts
    where (email_hash = address or client_hash = source)
      and made_at > now() - private.attempt_window()
  ) then
    perform refuse(429, 'too_many_attempts', 'Too many wrong tries. Wait 15 minutes, then try again.');
  end if;
  insert into private.sign_in_attempts (email_hash, client_hash) values (address, source);
  return (
    select password_hash from private.credentials
    where email_key = address_key and user_id = coalesce(viewer_id(), user_id)
  );
end $$;

create function private.forget_attempts(account uuid, client text) returns void language sql
begin atomic
  delete from private.sign_in_attempts
  where client_hash = private.digest(client)
    and email_hash = (select private.digest(email_key) from private.credentials where user_id = account);
end;

-- `checked_hash` is the hash that the password matched. It fails if the password changed since.
create function sign_in(address_key text, client text, checked_hash text, session_hash text)
returns json language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account uuid;
begin
  select user_id into account from private.credentials
  where email_key = address_key and password_hash = checked_hash
  for share;
  if not found then
    return null;
  end if;
  perform private.forget_attempts(account, client);
  return private.open_session(account, session_hash);
end $$;

create function sign_out(session_hash text) returns void
language sql security definer set search_path = public, pg_temp as $$
  delete from private.sessions where token_hash = session_hash and user_id = viewer_id()
$$;

-- A new password ends every session and any reset code, and starts one new session.
create function private.set_password(account uuid, client text, new_hash text, session_hash text)
returns json language plpgsql as $$
begin
  update private.credentials
  set password_hash = new_hash, reset_code_hash = null, reset_code_expires_at = null
  where user_id = account;
  delete from private.sessions where user_id = account;
  perform private.forget_attempts(account, client);
  return private.open_session(account, session_hash);
end $$;

create function change_password(client text, new_hash text, session_hash text) returns json
language sql security definer set search_path = public, pg_temp
return private.set_password(viewer_id(), client, new_hash, session_hash);

create function reset_password(
  address_key text, code_hash text, client text, new_hash text, session_hash text
) returns json language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account uuid;
begin
  select user_id into account from private.credentials
  where email_key = address_key and reset_code_hash = code_hash and reset_code_expires_at > now()
  for update;
  if not found then
    return null;
  end if;
  return private.set_password(account, client, new_hash, session_hash);
end $$;

-- For the operator. False when there is no such user.
create function private.issue_reset_code(username text, code_hash text) returns boolean
language plpgsql as $$
begin
  update private.credentials
  set reset_code_hash = code_hash, reset_code_expires_at = now() + interval '24 hours'
  where user_id = (select id from users where username_key = lower(issue_reset_code.username collate "C"));
  return found;
end $$;

grant execute on function
  enter_session, me_document, sign_up, begin_attempt, sign_in, sign_out, change_password, reset_password
to vhs_app;

-- Friends and follows ----------------------------------------------------------------------------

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
create policy parties_read on friendships for select using (
  status <> 'declined'
  and (requester_id = (select viewer_id()) or addressee_id = (select viewer_id()))
);
grant select on friendships to vhs_app;

-- Each friendship or open request, from the viewer's side.
create view viewer_friendships with (security_invoker) as
select addressee_id as user_id, created_at,
  case status when 'accepted' then 'friends' else 'outgoing' end as state
from friendships where requester_id = (select viewer_id()) and status <> 'declined'
union all
select requester_id, created_at, case status when 'accepted' then 'friends' else 'incoming' end
from friendships where addressee_id = (select viewer_id()) and status <> 'declined';

-- A function, so that the plans of the many queries that never need it stay small.
create function viewer_friend_ids() returns setof uuid language plpgsql stable rows 20 as $$
begin
  return query select user_id from viewer_friendships where state = 'friends';
end $$;

-- The privacy rule. Read `visible` by a scalar subquery: with EXISTS or IN, the planner may scan
-- every user.
create view shelves with (security_invoker) as
select id as owner_id,
  shelf_public or id = (select viewer_id()) or id in (select viewer_friend_ids()) as visible
from users;

-- Asks, or accepts if the other has asked. After a refusal it is a new request.
create function request_friendship(other uuid) returns void
language sql security definer set search_path = public, pg_temp as $$
  insert into friendships as earlier (requester_id, addressee_id) values (viewer_id(), other)
  on conflict (least(requester_id, addressee_id), greatest(requester_id, addressee_id)) do update
  set requester_id = excluded.requester_id, addressee_id = excluded.addressee_id, created_at = now(),
    status = case earlier.status when 'pending' then 'accepted' else 'pending' end
  where earlier.status = 'declined' or (earlier.status = 'pending' and earlier.requester_id = other)
$$;

-- Declines the other's request, or else cancels the viewer's own or unfriends.
create function end_friendship(other uuid) returns void
language sql security definer set search_path = public, pg_temp as $$
  update friendships set status = 'declined'
  where requester_id = other and addressee_id = viewer_id() and status = 'pending';
  delete from friendships
  where status <> 'declined'
    and (requester_id, addressee_id) in ((viewer_id(), other), (other, viewer_id()));
$$;

grant select on viewer_friendships, shelves to vhs_app;
grant execute on function viewer_friend_ids, request_friendship, end_friendship to vhs_app;

create table follows (
  follower_id uuid not null default viewer_id() references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  constraint not_own_follower check (follower_id <> followee_id)
);
create index on follows (followee_id);
alter table follows enable row level security;
create policy own on follows using (follower_id = (select viewer_id()));
grant select, insert (followee_id), delete on follows to vhs_app;
