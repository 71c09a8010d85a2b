-- Committing and undoing an import.

create policy own on imports using (owner_id = (select viewer_id()));
grant select, insert (id, fingerprint, layout, row_count), update (status, layout, revision), delete
on imports to vhs_app;
create policy own on import_rows using (owner_id = (select viewer_id()))
  with check (import_id in (select id from imports) and (movie_id is null or can_build_on(movie_id)));
grant select, delete, insert (import_id, line, cells),
  update (forced, state, reading, movie_id, edition_id)
on import_rows to vhs_app;

-- Adds every matched row in one transaction. It checks editions itself, as one set, because the
-- row rule's check for each copy would hold the embedded database for too long.
create function commit_import(import uuid, most_copies int) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  stage text := (select status from imports where id = import and owner_id = viewer_id() for update);
  total int;
  -- Ids in a row after one random start are quicker to make and to index than random ones.
  id_start text := left(gen_random_uuid()::text, 30);
begin
  if stage is null then
    perform refuse(404, 'not_found', 'That import was not found.');
  elsif stage = 'done' then
    return;
  elsif stage = 'matching' then
    perform refuse(409, 'still_matching', 'The rows are still being matched. Try again in a moment.');
  end if;

  if (select count(*) from import_rows where import_id = import)
    <> (select row_count from imports where id = import)
  then
    perform refuse(409, 'incomplete', 'The upload was cut short. Discard this import, and choose the file again.');
  end if;
  select coalesce(sum((reading ->> 'copies')::int), 0) into total
  from import_rows where import_id = import and state = 'matched';
  if total > most_copies then
    perform refuse(400, 'too_large', format('One import can add %s copies at most.', most_copies));
  end if;

  perform add_titles(coalesce(jsonb_agg(distinct reading -> 'new_title'), '[]'))
  from import_rows where import_id = import and state = 'matched' and movie_id is null;

  with wanted as materialized (
    select (id_start || lpad(to_hex(row_number() over ()), 6, '0'))::uuid as new_id,
      r.line, e.id as known_edition,
      coalesce(e.movie_id, r.movie_id, (r.reading #>> '{new_title,id}')::uuid) as known_movie,
      c.created_at, {{c.shared_copy_fields}}, {{d.private_copy_fields}},
      case when e.id is null then d.edition_hint end as edition_hint
    from import_rows r
    left join lateral (
      select id, movie_id from editions
      where r.edition_id is not null and id = r.edition_id
        and (status = 'approved' or submitted_by_viewer(id))
      limit 1
    ) e on true
    cross join jsonb_populate_record(null::copies, {{copy_defaults}} || (r.reading -> 'copy')) c
    cross join jsonb_populate_record(
      null::copy_details,
      -- A row that 0.1.0 read has its barcode only in the hint.
      {{copy_defaults}} || jsonb_build_object('barcode', r.reading #> '{copy,edition_hint,barcode}')
        || (r.reading -> 'copy')
    ) d
    cross join generate_series(1, (r.reading ->> 'copies')::int)
    where r.import_id = import and r.state = 'matched'
  ), added as (
    insert into copies (id, import_id, movie_id, edition_id, {{shared_copy_fields}}, created_at)
    -- With no dates of its own, the sheet's order becomes the shelf's.
    select new_id, import, known_movie, known_edition, {{shared_copy_fields}},
      coalesce(created_at, now() - line * interval '1 millisecond')
    from wanted
  )
  insert into copy_details (copy_id, edition_hint, {{private_copy_fields}})
  select new_id, edition_hint, {{private_copy_fields}} from wanted
  where num_nonnulls(edition_hint, {{private_copy_fields}}) > 0;

  delete from import_rows where import_id = import;
  update imports set status = 'done', copy_count = total, committed_at = now(),
    layout = '{"headers": [], "fields": [], "date_order": null}'
  where id = import;
end $$;

-- Removes the copies that have not been edited since, and the titles that only they used.
create function undo_import(import uuid) returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  made imports;
  titles uuid[];
  kept int;
begin
  perform private.lock_top_ten();
  select * into made from imports where id = import and owner_id = viewer_id() for update;
  if not found then
    perform refuse(404, 'not_found', 'That import was not found.');
  end if;
  with removed as (
    delete from copies where import_id = import and updated_at <= made.committed_at
      and id not in (select copy_id from top_ten_entries where user_id = made.owner_id)
    returning movie_id
  )
  select array_agg(movie_id) into titles from removed;
  kept := (select count(*) from copies where import_id = import);

  delete from feed_events where subject_id = import;
  delete from imports where id = import;
  delete from movies m
  where id = any (titles) and created_by = made.owner_id and cached_at = made.committed_at
    and not exists (select from private.movie_references where movie_id = m.id);
  return json_build_object('removed', coalesce(cardinality(titles), 0), 'kept', kept);
end $$;

grant execute on function commit_import, undo_import to vhs_app;
