-- Merging, retiring and renaming what is already in the catalog.

create function private.is_repair(action text) returns boolean language sql immutable
return action in ('edition_merge', 'edition_retire', 'movie_merge', 'movie_rename');

-- A write that waited for a repair's lock must not land on what the repair has just emptied. It fails
-- as a serialization error, so the request runs again and finds what was kept.
create function private.refuse_repaired() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (select from written w where (select merged_into from movies where id = w.movie_id) is not null) then
    raise serialization_failure;
  end if;
  if tg_table_name = 'wants' then
    if exists (select from written w where (select status from editions where id = w.edition_id) in ('merged', 'retired')) then
      raise serialization_failure;
    end if;
  end if;
  return null;
end $$;
create trigger refuse_repaired after insert on editions referencing new table as written
for each statement execute function private.refuse_repaired();
create trigger refuse_repaired_edit after update on editions referencing new table as written
for each statement execute function private.refuse_repaired();
create trigger refuse_repaired after insert on wants referencing new table as written
for each statement execute function private.refuse_repaired();
create trigger refuse_repaired after insert on reviews referencing new table as written
for each statement execute function private.refuse_repaired();

-- `changes` names the edition or movie to be kept, or holds the new title and year.
create function private.check_repair(action text, edition uuid, movie uuid, changes jsonb) returns void
language plpgsql as $$
declare
  kept uuid := coalesce(changes ->> 'edition_id', changes ->> 'movie_id');
  needed int := case when action like '%merge' then 2 else 1 end;
begin
  if kept in (edition, movie) then
    perform refuse(400, 'invalid', 'Nothing can be merged into itself.', 'into');
  elsif action like 'edition%' then
    if (select count(*) from editions where id in (edition, kept) and status = 'approved') <> needed then
      perform refuse(409, 'not_in_catalog', 'That edition is not in the catalog. It may have been merged or retired.');
    end if;
  elsif (select count(*) from movies where id in (movie, kept) and is_public and merged_into is null) <> needed then
    perform refuse(409, 'not_in_catalog', 'That film is not in the catalog. It may have been merged.');
  elsif action = 'movie_rename' and exists (select from movies where id = movie and tmdb_id is not null) then
    perform refuse(400, 'invalid', 'This title comes from the movie database, so it cannot be renamed here.');
  end if;
end $$;

-- Which tape each copy is. A deleted one follows a repair only when it is restored, and must go back with the others.
create view private.copy_subjects with (security_invoker) as
select id, owner_id, movie_id, edition_id, private.subject_of(s) as subject, false as is_deleted from copy_states s
union all
select copy_id, owner_id, (contents ->> 'movie_id')::uuid, (contents ->> 'edition_id')::uuid,
  private.subject_of(jsonb_populate_record(null::copy_states, contents)), true
from deleted_copies where contents is not null and contents ->> 'movie_id' is not null;

create function private.record_moves(made decisions) returns void language sql
begin atomic
  insert into private.repair_moves (decision_id, row_id, owner_id)
  select made.id, id, owner_id from (
    select id, owner_id, movie_id, edition_id from private.copy_subjects
    union all select id, owner_id, movie_id, edition_id from wants
  ) held
  where movie_id = made.former_movie_id and edition_id is null
  union all select made.id, id, owner_id from wants where edition_id = made.edition_id and made.action like 'edition%'
  union all select made.id, id, owner_id from copies where edition_id = made.edition_id and made.action like 'edition%'
  union all select made.id, copy_id, owner_id from deleted_copies
  where contents ->> 'edition_id' is not null and (contents ->> 'edition_id')::uuid = made.edition_id and made.action like 'edition%'
  union all select made.id, id, user_id from reviews where movie_id = made.former_movie_id
  union all select made.id, id, null from movies where merged_into = made.former_movie_id
  union all select made.id, id, null from editions where merged_into = made.edition_id or movie_id = made.former_movie_id
  union all select made.id, id, null from suggestions where target_id = made.edition_id and status = 'pending';
end;

create function private.remove_edition(decision uuid, removed editions, kept editions) returns void language plpgsql as $$
begin
  update wants set (movie_id, edition_id) = (coalesce(kept.movie_id, movie_id), kept.id) where edition_id = removed.id;
  update import_rows set movie_id = kept.movie_id where edition_id = removed.id and kept.id is not null;
  update editions set merged_into = kept.id where merged_into = removed.id and kept.id is not null;
  update suggestions
  set status = 'rejected', reviewer_id = viewer_id(), version = version + 1,
    review_note = 'Its edition has left the catalog.'
  where target_id = removed.id and status = 'pending';
  update editions set status = case when kept.id is null then 'retired' else 'merged' end, merged_into = kept.id
  where id = removed.id;

  update private.repair_moves set before = (select subject from private.copy_subjects where id = row_id)
  where decision_id = decision;
  perform private.leave_edition(case when kept.id is null then 'retire' else 'merge' end, removed);
  update private.repair_moves set after = (
    select case when is_deleted then (private.followed(array[subject], owner_id))[1] else subject end
    from private.copy_subjects where id = row_id
  )
  where decision_id = decision;
end $$;

create function private.rename_movie(movie uuid, naming jsonb) returns void language sql
begin atomic
  update movies set title = naming ->> 'title', release_year = (naming ->> 'year')::int where id = movie;
  select private.set_title_keys(movie, naming -> 'keys');
end;

create function private.repair(action text, edition uuid, movie uuid, changes jsonb, note text, suggestion uuid)
returns uuid language plpgsql as $$
declare
  kept uuid := coalesce(changes ->> 'edition_id', changes ->> 'movie_id');
  before jsonb := '{}';
  made decisions;
begin
  -- This lock waits for every write that refers to these rows, and holds later ones back.
  if action like 'edition%' then
    perform from editions where id in (edition, kept) order by id for update;
  else
    perform from movies where id in (movie, kept) order by id for update;
    before := jsonb_build_object('movie_id', movie);
  end if;
  perform private.check_repair(action, edition, movie, changes);
  if action = 'movie_rename' then
    select before || jsonb_build_object('title', title, 'year', release_year, 'keys', (
      select jsonb_object_agg(key, whole) from private.title_keys where movie_id = movie
    )) into before from movies where id = movie;
  end if;
  insert into decisions (action, edition_id, suggestion_id, verdict, moderator_id, note, before, after)
  values (action, edition, suggestion, 'approved', viewer_id(), note, before, changes) returning * into made;
  update reports set decision_id = made.id
  where decision_id is null and target_id = case when action like 'edition%' then edition else movie end;

  if action = 'movie_rename' then
    perform private.rename_movie(movie, changes);
    return made.id;
  end if;
  perform private.record_moves(made);
  if action = 'movie_merge' then
    perform private.move_contents('merge', movie, kept, null, '{}');
    update movies set merged_into = kept where id = movie;
  else
    perform private.remove_edition(made.id, e, (select k from editions k where id = kept)) from editions e where id = edition;
  end if;
  return made.id;
end $$;

-- A moderator's own repair, which nobody proposed.
create function make_repair(action text, target uuid, kept uuid, note text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform require_moderator();
  perform private.lock_all_shelves();
  case action
    when 'edition_merge' then
      return private.repair(action, target, null, jsonb_build_object('edition_id', kept), note, null);
    when 'edition_retire' then
      return private.repair(action, target, null, '{}', note, null);
    when 'movie_merge' then
      return private.repair(action, null, target, jsonb_build_object('movie_id', kept), note, null);
  end case;
end $$;

-- What a repair of this edition or movie would move. Private shelves count, so these are only numbers.
create function repair_impact(target uuid) returns json
language sql stable security definer set search_path = public, pg_temp as $$
  select require_moderator();
  -- What is not in the catalog has one owner, whose shelf these numbers would show.
  select refuse(404, 'not_found', 'That is not in the catalog.')
  where not exists (select from editions where id = target and status in ('approved', 'merged', 'retired'))
    and not exists (select from movies where id = target and is_public);
  select json_build_object(
    'editions', (select count(*) from editions where movie_id = target and status = 'approved'),
    'copies', (select count(*) from shelved_copies where target in (movie_id, edition_id) and not hidden),
    'wants', (
      select count(*) from wants
      where movie_id = coalesce((select movie_id from editions where id = target), target) and target in (movie_id, edition_id)
    ),
    'reviews', (select count(*) from reviews where movie_id = target)
  )
$$;

create function private.repair_obstacle(made decisions) returns text language plpgsql stable as $$
begin
  if (case made.action
    when 'edition_merge' then (select status <> 'approved' from editions where id = (made.after ->> 'edition_id')::uuid)
    when 'movie_merge' then (select merged_into is not null from movies where id = (made.after ->> 'movie_id')::uuid)
    when 'movie_rename' then (
      select not made.after @> jsonb_build_object('title', title, 'year', release_year) from movies where id = made.former_movie_id
    )
  end) then
    return 'What it led to has been changed again since. Take that back first.';
  end if;
  return null;
end $$;

create function private.move_back(ids uuid[], patches jsonb[]) returns void language sql
begin atomic
  select private.write_copies(null, 'take_back', ids, patches);
  update deleted_copies set contents = contents || patch from unnest(ids, patches) as moved (id, patch)
  where copy_id = id and contents is not null;
end;

-- Only what is still where the repair put it goes back.
create function private.restore_edition(edition uuid, moves private.repair_moves[]) returns void language plpgsql as $$
declare
  former editions := (select e from editions e where id = edition for update);
  details jsonb := private.details_of(former);
  moved uuid[] := array(select row_id from unnest(moves));
begin
  update editions set status = 'approved', merged_into = null where id = edition;
  update editions set merged_into = edition where id = any (moved) and merged_into = former.merged_into;
  perform private.move_back(array_agg(id), array_agg(
    case when subject - 'barcode' = after - 'barcode' then before - 'barcode' else jsonb_build_object('edition_hint', (
      select jsonb_object_agg(key, value) from jsonb_each(nullif(subject -> 'edition_hint', 'null')) where value <> details -> key
    )) end || jsonb_build_object(
      'movie_id', former.movie_id, 'edition_id', edition,
      'barcode', case when subject -> 'barcode' = after -> 'barcode' then before else subject end -> 'barcode'
    )
  ))
  from unnest(moves), lateral (select * from private.copy_subjects where id = row_id offset 0) copy
  where edition_id = former.merged_into or (edition_id is null and movie_id = former.movie_id and former.merged_into is null);
  update wants set (movie_id, edition_id) = (former.movie_id, edition)
  where id = any (moved) and (edition_id = former.merged_into or (edition_id is null and movie_id = former.movie_id));
  update suggestions set status = 'pending', reviewer_id = null, review_note = null, version = version + 1
  where id = any (moved) and (suggested_movie_id is null or exists (select from movies where id = suggested_movie_id));
end $$;

create function private.restore_movie(movie uuid, moved uuid[]) returns void language plpgsql as $$
declare
  kept uuid := (select merged_into from movies where id = movie for update);
begin
  update movies set merged_into = nullif(movie, id) where id = movie or (id = any (moved) and merged_into = kept);
  perform private.move_to_film('take_back', movie, array(select id from editions where id = any (moved) and movie_id = kept), '{}');
  perform private.move_back(array_agg(id), array_agg(jsonb_build_object('movie_id', movie)))
  from private.copy_subjects where id = any (moved) and movie_id = kept and edition_id is null;
  update wants set movie_id = movie where id = any (moved) and movie_id = kept and edition_id is null;
  update reviews set movie_id = movie where id = any (moved) and movie_id = kept;
  update reviews joined set body = nullif(left(joined.body, -length(own.body) - 2), '')
  from reviews own
  where own.movie_id = movie and own.is_appended and joined.id = own.folded_into
    and right(E'\n\n' || joined.body, length(own.body) + 2) = E'\n\n' || own.body and joined.body <> own.body;
  update reviews set folded_into = null, is_appended = false where movie_id = movie and folded_into is not null;
end $$;

create function private.undo_repair(made decisions) returns void language plpgsql as $$
declare
  moves private.repair_moves[];
begin
  with taken as (delete from private.repair_moves m where decision_id = made.id returning m)
  select array_agg(m) into moves from taken;
  case made.action
    when 'movie_rename' then perform private.rename_movie(made.former_movie_id, made.before);
    when 'movie_merge' then perform private.restore_movie(made.former_movie_id, array(select row_id from unnest(moves)));
    else perform private.restore_edition(made.edition_id, moves);
  end case;
end $$;

grant execute on function make_repair, repair_impact to vhs_app;
