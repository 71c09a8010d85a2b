-- The Top 10. Nobody writes its table but the functions here.

create policy visible_copy_read on top_ten_entries for select using (
  (select true from shelved_copies where id = copy_id)
);
grant select on top_ten_entries to vhs_app;

create function private.close_gaps() returns trigger language plpgsql as $$
begin
  update top_ten_entries entry set position = ranked.position
  from (
    select copy_id, row_number() over (partition by user_id order by position) as position
    from top_ten_entries
    where user_id = any (array(select id from users where id in (select user_id from removed)))
  ) ranked
  where entry.copy_id = ranked.copy_id and entry.position <> ranked.position;
  return null;
end $$;
create trigger close_gaps after delete on top_ten_entries referencing old table as removed
for each statement execute function private.close_gaps();

create function private.without_hidden(copy_ids uuid[]) returns uuid[] language sql stable
return array(select listed from unnest(copy_ids) listed where not (select hidden from shelved_copies where id = listed));

-- `seen` is the list that the edit started from, or null. A copy deleted since is no change to it.
create function save_top_ten(copy_ids uuid[], seen uuid[] default null) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  stored uuid[];
begin
  perform lock_shelf();
  stored := array(select copy_id from top_ten_entries where user_id = viewer_id() order by position);
  if cardinality(copy_ids) > 10 then
    perform refuse(400, 'top_ten_full', 'Your Top 10 is full: the limit is 10.', 'copy_ids');
  elsif cardinality(copy_ids) <> (select count(distinct id) from unnest(copy_ids) id) then
    perform refuse(400, 'invalid', 'A copy can be in the Top 10 only once.', 'copy_ids');
  elsif exists (
    select from shelved_copies c, private.visible_copies(c.owner_id) shown
    where c.id = any (copy_ids) and c.owner_id <> viewer_id() and shown.id = c.id
  ) then
    perform refuse(403, 'forbidden', 'Only your own copies can be in your Top 10.');
  elsif cardinality(copy_ids) <> (
    select count(*) from shelved_copies where id = any (copy_ids) and owner_id = viewer_id()
  ) then
    perform refuse(404, 'copy_missing', 'One of those copies is no longer on your shelf.');
  elsif copy_ids = stored then
    return;
  elsif seen is not null and stored <> array(
    select id from unnest(seen) with ordinality as listed (id, position) join shelved_copies using (id)
    where owner_id = viewer_id() order by position
  ) then
    perform refuse(409, 'changed', 'Your Top 10 has changed since you opened it.');
  end if;

  insert into top_ten_entries
  select viewer_id(), id, position from unnest(copy_ids) with ordinality as wanted (id, position)
  on conflict (copy_id) do update set position = excluded.position;
  delete from top_ten_entries where user_id = viewer_id() and copy_id <> all (copy_ids);
  if private.without_hidden(copy_ids) not in ('{}', private.without_hidden(stored)) then
    perform private.announce_top_ten(viewer_id());
  end if;
end $$;

create function top_ten_of(person uuid) returns json language plpgsql stable as $$
begin
  perform require_visible_shelf(person);
  return json_build_object('next_cursor', null, 'items', array(
    select json_build_object(
      -- Counted again, so that a hidden copy leaves no gap.
      'position', row_number() over (order by position),
      'copy', (select document from copy_documents where id = copy_id)
    )
    from top_ten_entries where user_id = person order by position
  ));
end $$;

grant execute on function save_top_ten, top_ten_of to vhs_app;
