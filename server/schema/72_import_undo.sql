-- Discarding an import. `undo_step` takes back what it did to copies.

create function private.discard_staged() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from copies where import_id = old.id and imported_at >= old.staging_since;
  return old;
end $$;
create trigger discard_staged before delete on imports for each row
when (old.staging_since is not null) execute function private.discard_staged();

-- A want whose note has been edited is its owner's from then on.
create function private.leave_import() returns trigger language plpgsql as $$
begin
  new.import_id := null;
  return new;
end $$;
create trigger leave_import before update of note on wants for each row
when (old.note is distinct from new.note) execute function private.leave_import();

-- One short transaction of removing what an import leaves besides: the copies of a commit that was cut
-- short, its wants, and itself. True while there is more to do.
create function discard_step(import uuid) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  made imports := private.lock_import(import);
  titles uuid[];
begin
  perform private.unimport(array_agg(id))
  from (select id from copies where import_id = import and imported_at >= made.staging_since limit 1000) staged
  having count(*) > 0;
  if found then
    -- Its rows are gone, so it can no longer be finished.
    update imports set status = 'failed' where id = import;
    return true;
  end if;

  with gone as (
    delete from wants where id = any (array(select id from wants where import_id = import limit 1000))
    returning movie_id, created_at
  )
  select array_agg(case when private.came_with_import(movie_id, created_at) then movie_id end) into titles from gone;
  if titles is not null then
    perform private.delete_unused_titles(titles);
    return true;
  end if;

  delete from feed_events where subject_id = import;
  delete from imports where id = import;
  return false;
end $$;
grant execute on function discard_step to vhs_app;
