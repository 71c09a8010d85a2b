-- How a device keeps its copy of a shelf up to date.

create policy own_read on deleted_copies for select using (owner_id = (select viewer_id()));
grant select on deleted_copies to vhs_app;

-- For those that go with no way back. `delete_copies` has recorded the others.
create function private.record_deletions() returns trigger language plpgsql as $$
begin
  insert into deleted_copies (owner_id, copy_id)
  select removed.owner_id, removed.id from removed join users on users.id = removed.owner_id
  where not exists (select from deleted_copies where copy_id = removed.id and contents is not null)
  on conflict (owner_id, copy_id) do update set deleted_at = default, changed_xid = default;
  return null;
end $$;
create trigger record_deletions after delete on copies referencing old table as removed
for each statement execute function private.record_deletions();

-- A token says which database issued it, when, and which transactions had committed by then.
-- A crash can hand out again the ids of transactions that were rolled back, though never one below
-- a commit. So the token's snapshot stops just after the last commit that touched the shelf's tables.
create function sync_token() returns text
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  taken pg_snapshot := pg_current_snapshot();
  last_commit xid8 := greatest(
    (select max(changed_xid) from copies where owner_id = viewer_id()),
    (select max(changed_xid) from deleted_copies where owner_id = viewer_id()),
    (select max(changed_xid) from editions),
    (select max(changed_xid) from movies),
    '2'
  );
  first_unseen xid8 := least(pg_snapshot_xmax(taken), (last_commit::text::bigint + 1)::text::xid8);
begin
  return format(
    '%s_%s_%s:%s:%s', (select id from private.instance), extract(epoch from now())::bigint,
    least(pg_snapshot_xmin(taken), first_unseen), first_unseen,
    (select string_agg(running::text, ',') from pg_snapshot_xip(taken) running where running < first_unseen)
  );
end $$;

-- How long deletions are remembered, and so how long a token is good for.
create function sync_horizon() returns timestamptz language sql stable
return now() - interval '60 days';

create function own_shelf_page(before_time timestamptz, before_id uuid, page_size int) returns text
language plpgsql stable as $$
begin
  -- Spliced as text: going through jsonb would parse the whole page again.
  return '{"sync_token":"' || sync_token() || '",'
    || substr(shelf_page(viewer_id(), before_time, before_id, page_size)::text, 2);
end $$;

create function shelf_plan(first_size int, page_size int) returns json language sql stable
return (
  select json_build_object('total', count(*), 'cursors', coalesce(
    array_agg(cursor_after(created_at, id) order by place)
      filter (where place >= first_size and (place - first_size) % page_size = 0 and not is_last),
    '{}'
  ))
  from (
    select created_at, id, row_number() over newest as place, lead(id) over newest is null as is_last
    from shelved_copies where owner_id = (select viewer_id()) window newest as (order by created_at desc, id desc)
  ) shelf
);

create function shelf_changes(since text, most int) returns json language plpgsql stable as $$
declare
  issuer text := split_part(since, '_', 1);
  issued_at timestamptz := to_timestamp(split_part(since, '_', 2)::bigint);
  seen pg_snapshot := split_part(since, '_', 3);
  viewer uuid := viewer_id();
  token text := sync_token();
  oldest_unseen xid8 := pg_snapshot_xmin(seen);
  changed uuid[];
  deleted uuid[];
begin
  if issuer <> split_part(token, '_', 1) or issued_at < sync_horizon()
    or pg_snapshot_xmax(seen) > pg_snapshot_xmax(pg_current_snapshot())
  then
    return '{"reset":true}';
  end if;

  changed := array(
    select id from shelved_copies
    where owner_id = viewer
      and changed_xid >= oldest_unseen and not pg_visible_in_snapshot(changed_xid, seen)
    union
    select c.id from editions e join shelved_copies c on c.edition_id = e.id and c.owner_id = viewer
    where e.changed_xid >= oldest_unseen and not pg_visible_in_snapshot(e.changed_xid, seen)
    union
    select c.id from movies m join shelved_copies c on c.movie_id = m.id and c.owner_id = viewer
    where m.changed_xid >= oldest_unseen and not pg_visible_in_snapshot(m.changed_xid, seen)
  );
  deleted := array(
    select copy_id from deleted_copies
    where owner_id = viewer
      and changed_xid >= oldest_unseen and not pg_visible_in_snapshot(changed_xid, seen)
      and not exists (select from shelved_copies where id = copy_id and owner_id = viewer)
  );
  if cardinality(changed) + cardinality(deleted) > most then
    return '{"reset":true}';
  end if;

  return json_build_object(
    'reset', false,
    'changed', array(select document from copy_documents where id = any (changed)),
    'deleted_ids', deleted,
    'total', (select count(*) from shelved_copies where owner_id = viewer),
    'sync_token', token
  );
end $$;
grant execute on function sync_token, sync_horizon, own_shelf_page, shelf_plan, shelf_changes to vhs_app;
