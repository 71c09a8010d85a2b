-- Discarding and undoing an import.

create function private.discard_staged() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from copies where import_id = old.id and imported_at >= old.staging_since;
  return old;
end $$;
create trigger discard_staged before delete on imports for each row
when (old.staging_since is not null) execute function private.discard_staged();

-- A restored copy counts as unedited again, so that an earlier import can be undone after it.
create function private.restore_copies(import uuid) returns int language plpgsql as $$
declare
  restored import_updates[] := array(
    select u from import_updates u
    where import_id = import and edited_after = (select updated_at from copies where id = copy_id)
  );
begin
  perform private.change_copies(jsonb_object_agg(
    copy_id,
    (before - '{movie_id, edition_id}'::text[])
      || private.usable_subject((before ->> 'movie_id')::uuid, (before ->> 'edition_id')::uuid)
  )) from unnest(restored);
  update copies set updated_at = edited_before from unnest(restored) where id = copy_id;
  return cardinality(restored);
end $$;

-- Removes or restores the copies that have not been edited since, and the titles that only they used.
create function undo_import(import uuid) returns jsonb
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  removed int;
  restored int;
  kept int;
  titles uuid[];
begin
  perform private.lock_top_ten();
  perform private.lock_import(import);
  restored := private.restore_copies(import);
  with gone as (
    delete from copies where import_id = import and updated_at <= imported_at
      and id not in (select copy_id from top_ten_entries where user_id = viewer_id())
    returning movie_id, imported_at
  ), unwanted as (
    delete from wants where import_id = import returning movie_id, created_at
  )
  select (select count(*) from gone), array_agg(movie_id) filter (where (
    select created_by = viewer_id() and cached_at = imported_at from movies where id = movie_id
  )) into removed, titles from (table gone union all table unwanted) uses;
  kept := (select count(*) from copies where import_id = import)
    + (select count(*) from import_updates where import_id = import) - restored;

  delete from feed_events where subject_id = import;
  delete from imports where id = import;
  delete from movies m
  where id = any (titles) and not exists (select from private.movie_references where movie_id = m.id);
  return jsonb_strip_nulls(jsonb_build_object('removed', removed, 'kept', kept, 'restored', nullif(restored, 0)));
end $$;

grant execute on function undo_import to vhs_app;
