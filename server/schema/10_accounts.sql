-- Accounts and sessions: who is asking.

-- They are left out of every count. A block never is: the count would show what the blocked collector has.
create view private.suspended_users with (security_invoker) as
select id from users where suspension_note is not null;

-- The one rule for who is hidden from the viewer, with all that they have written: a block in either
-- direction, or a suspension. A function that runs as the tables' owner must apply it too.
create function unseen_user_ids() returns setof uuid
language plpgsql stable rows 5 security definer set search_path = public, pg_temp as $$
declare
  viewer uuid := viewer_id();
begin
  return query
    select blocked_id from blocks where blocker_id = viewer
    union all select blocker_id from blocks where blocked_id = viewer
    union all select id from private.suspended_users where id <> viewer;
end $$;

create function viewer_is_moderator() returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return exists (select from users where id = viewer_id() and is_moderator and suspension_note is null);
end $$;
grant execute on function unseen_user_ids, viewer_is_moderator to vhs_app;

-- Moderators need every name, for their queues and their history.
create policy seen_or_moderator_read on users for select using (
  (select is_signed_in())
  and (id = (select viewer_id()) or id not in (select unseen_user_ids()) or (select viewer_is_moderator()))
);
create policy own_update on users for update using (id = (select viewer_id()));
grant select, update (username, shelf_public) on users to vhs_app;

create view user_documents with (security_invoker) as
select u.id, to_json(document) as document
from users u, lateral (select u.id, u.username) document;
grant select on user_documents to vhs_app;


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
  -- A pooler can hand over a connection on which the role was never set.
  if current_setting('role') <> 'vhs_app' then
    raise exception 'This connection has lost the role vhs_app, so its request was refused. A pooler may have replaced it.';
  end if;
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
    select u.id, u.username, c.email, u.is_moderator and u.suspension_note is null as is_moderator,
      u.shelf_public, u.suspension_note, iso(u.created_at) as created_at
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

-- Returns when the invitation expires.
create function private.issue_invitation(hash text) returns text language sql
begin atomic
  insert into private.invitations values (hash, now() + interval '7 days') returning iso(expires_at);
end;

-- `invitation` is the hash of a code, or null where sign-up is open.
create function sign_up(
  username text, email text, email_key text, password_hash text, invitation text, session_hash text
) returns json language plpgsql security definer set search_path = public, pg_temp as $$
declare
  account uuid;
begin
  -- First, so that nobody without a code learns which names and addresses are taken.
  delete from private.invitations where code_hash = invitation and expires_at > now();
  if invitation is not null and not found then
    perform refuse(
      403, 'invitation_needed', 'Sign-up here needs an invitation code that is unused and in date.', 'invite_code'
    );
  end if;
  insert into users (username) values (sign_up.username) returning id into account;
  insert into private.credentials (user_id, email, email_key, password_hash)
  values (account, sign_up.email, sign_up.email_key, sign_up.password_hash);
  return private.open_session(account, session_hash);
end $$;

-- Counts a guess before it is checked, so that guesses sent at once all count, and returns the
-- hash to check it against. Somebody who is signed in gets only their own. Each purpose has its own
-- count, so that wrong sign-ins cannot stop a reset.
create function begin_attempt(address_key text, client text, made_for text) returns text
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
      and purpose = made_for and made_at > now() - private.attempt_window()
  ) then
    perform refuse(429, 'too_many_attempts', 'Too many wrong tries. Wait 15 minutes, then try again.');
  end if;
  insert into private.sign_in_attempts (email_hash, client_hash, purpose) values (address, source, made_for);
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

create function private.issue_reset_code(account uuid, code_hash text) returns void language sql
begin atomic
  update private.credentials
  set reset_code_hash = code_hash, reset_code_expires_at = now() + interval '24 hours'
  where user_id = account;
end;

grant execute on function
  enter_session, me_document, sign_up, begin_attempt, sign_in, sign_out, change_password, reset_password
to vhs_app;
