-- Friends, follows and blocks, and who may see whose shelf.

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
-- every user. Somebody who is hidden from the viewer has no row.
create view shelves with (security_invoker) as
select id as owner_id,
  shelf_public or id = (select viewer_id()) or id in (select viewer_friend_ids()) as visible
from users where id not in (select unseen_user_ids());

-- Not a row lock, because the pair may have no row yet.
create function private.lock_pair(other uuid) returns void language sql
return pg_advisory_xact_lock(hashtextextended(
  'friends ' || least(viewer_id(), other)::text || greatest(viewer_id(), other)::text, 0
));

-- Asks, or accepts if the other has asked. After a refusal it is a new request.
create function request_friendship(other uuid) returns void
language sql security definer set search_path = public, pg_temp as $$
  select private.lock_pair(other);
  insert into friendships as earlier (requester_id, addressee_id) values (viewer_id(), other)
  on conflict (least(requester_id, addressee_id), greatest(requester_id, addressee_id)) do update
  set requester_id = excluded.requester_id, addressee_id = excluded.addressee_id, created_at = now(),
    status = case earlier.status when 'pending' then 'accepted' else 'pending' end
  where earlier.status = 'declined' or (earlier.status = 'pending' and earlier.requester_id = other)
$$;

-- Declines the other's request, or else cancels the viewer's own or unfriends.
create function end_friendship(other uuid) returns void
language sql security definer set search_path = public, pg_temp as $$
  select private.lock_pair(other);
  update friendships set status = 'declined'
  where requester_id = other and addressee_id = viewer_id() and status = 'pending';
  delete from friendships
  where status <> 'declined'
    and (requester_id, addressee_id) in ((viewer_id(), other), (other, viewer_id()));
$$;

-- Refuses unless the pair is as the viewer saw it, or already as they want it. It then stays so until
-- the transaction ends.
create function require_friendship(other uuid, seen text, wanted text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  standing text;
begin
  perform private.lock_pair(other);
  standing := coalesce((select state from viewer_friendships where user_id = other), 'none');
  if standing not in (seen, wanted) then
    perform refuse(409, 'changed', case standing
      when 'friends' then 'You two have just become friends, so nothing was changed.'
      when 'incoming' then 'They have sent you a new request, so nothing was changed.'
      when 'outgoing' then 'You have sent them a new request, so nothing was changed.'
      else 'That request is no longer open.'
    end);
  end if;
end $$;

grant select on viewer_friendships, shelves to vhs_app;
grant execute on function viewer_friend_ids, request_friendship, end_friendship, require_friendship
to vhs_app;

create policy parties_read on follows for select using (
  follower_id = (select viewer_id()) or followee_id = (select viewer_id())
);
create policy own_insert on follows for insert with check (follower_id = (select viewer_id()));
create policy own_delete on follows for delete using (follower_id = (select viewer_id()));

-- Each follow, from the viewer's side.
create view viewer_follows with (security_invoker) as
select followee_id as user_id, created_at, 'following' as state
from follows where follower_id = (select viewer_id())
union all
select follower_id, created_at, 'followers' from follows where followee_id = (select viewer_id());

grant select, insert (followee_id), delete on follows to vhs_app;
grant select on viewer_follows to vhs_app;

-- Its argument names the column that holds the other collector.
create function private.refuse_unseen() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  other uuid := to_jsonb(new) ->> tg_argv[0];
begin
  perform private.lock_pair(other);
  if other in (select unseen_user_ids()) then
    perform refuse(404, 'not_found', 'That collector was not found.');
  end if;
  return new;
end $$;
create trigger refuse_unseen before insert on friendships for each row
when (is_signed_in()) execute function private.refuse_unseen('addressee_id');
create trigger refuse_unseen before insert on follows for each row
when (is_signed_in()) execute function private.refuse_unseen('followee_id');

create policy own on blocks using (blocker_id = (select viewer_id()));
grant select, delete on blocks to vhs_app;

create function block_user(other uuid) returns void
language sql security definer set search_path = public, pg_temp as $$
  select private.lock_pair(other);
  insert into blocks (blocked_id) values (other) on conflict do nothing;
  delete from friendships where (requester_id, addressee_id) in ((viewer_id(), other), (other, viewer_id()));
  delete from follows where (follower_id, followee_id) in ((viewer_id(), other), (other, viewer_id()));
$$;

-- The one place where the viewer still sees their names.
create function blocked_users() returns table (id uuid, username text, created_at timestamptz)
language sql stable security definer set search_path = public, pg_temp as $$
  select id, username, b.created_at from blocks b join users on id = blocked_id where blocker_id = viewer_id()
$$;

create view block_documents with (security_invoker) as
select id, created_at, json_build_object('id', id, 'username', username) as document from blocked_users();

grant select on block_documents to vhs_app;
grant execute on function block_user, blocked_users to vhs_app;
