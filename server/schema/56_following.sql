-- How copies follow their film and edition through what becomes of those: at once if they are on a
-- shelf, and otherwise when they are restored, undone or imported.

-- The ids that must still mean something after their title or edition has gone.
create view private.remembered_ids with (security_invoker) as
select (before ->> 'movie_id')::uuid as id from copy_changes where before ->> 'movie_id' is not null
union all select (before ->> 'edition_id')::uuid from copy_changes where before ->> 'edition_id' is not null
union all select (contents ->> 'movie_id')::uuid from deleted_copies where contents ->> 'movie_id' is not null
union all select (contents ->> 'edition_id')::uuid from deleted_copies where contents ->> 'edition_id' is not null
union all select edition_id from copies where edition_id is not null;

create function private.keep_remains(gone uuid, owner uuid, movie uuid, its_words jsonb) returns void language sql
begin atomic
  insert into private.remains (id, owner_id, movie_id, words)
  select gone, owner, movie, its_words where exists (select from private.remembered_ids where id = gone)
  on conflict (id, owner_id) do update set (movie_id, words) = (excluded.movie_id, excluded.words);
end;

create function private.remember_title() returns trigger language plpgsql as $$
begin
  perform private.keep_remains(old.id, old.created_by, null, jsonb_build_object(
    'title', old.title, 'release_year', old.release_year, 'imdb_id', old.imdb_id, 'claimed_tmdb_id', old.claimed_tmdb_id,
    'keys', (select jsonb_object_agg(key, whole) from private.title_keys where movie_id = old.id)
  ))
  -- A title that was matched has left its film's id already.
  where not exists (select from private.remains where id = old.id and movie_id is not null);
  return old;
end $$;
create trigger remember_title before delete on movies for each row
when (old.created_by is not null) execute function private.remember_title();

-- Once it is pending again its creator may rewrite it, and nobody else may read that.
create function private.remember_edition() returns trigger language plpgsql as $$
begin
  perform private.keep_remains(
    old.id, case when old.status <> 'approved' then (select created_by from edition_submissions where edition_id = old.id) end,
    old.movie_id, private.details_of(old)
  );
  return coalesce(new, old);
end $$;
create trigger remember_withdrawn before delete on editions for each row execute function private.remember_edition();
create trigger remember_taken_back before update of status on editions for each row
when (old.status = 'approved' and new.status = 'pending') execute function private.remember_edition();

create function private.remains_of(gone uuid, owner uuid) returns private.remains language sql stable
return (select r from private.remains r where id = gone and coalesce(owner_id, owner) = owner order by owner_id limit 1);

-- The film that an id leads to now, and what its title said of the tape if it was matched. It may be a
-- title of the owner's that `bring_back_titles` must add again, and is null if nothing is known.
create function private.film_now(movie uuid, owner uuid, out id uuid, out details jsonb) language plpgsql stable as $$
declare
  left_behind private.remains;
begin
  details := '{}';
  loop
    id := (select coalesce(m.merged_into, m.id) from movies m where m.id = movie and (is_public or created_by = owner));
    exit when id is not null;
    left_behind := private.remains_of(movie, owner);
    if left_behind.movie_id is null then
      id := coalesce(own_title_named(left_behind.words ->> 'title', (left_behind.words ->> 'release_year')::int), left_behind.id);
      exit;
    end if;
    movie := left_behind.movie_id;
    details := details || left_behind.words;
  end loop;
end $$;

create function private.bring_back_titles(ids uuid[]) returns void language sql
return add_titles((
  select coalesce(jsonb_agg(words || jsonb_build_object('id', id)), '[]') from private.remains
  where id = any (ids) and owner_id = viewer_id() and movie_id is null
));

-- Where the copies of this film and edition belong now, and what they take along:
--   carried   the details and barcode of the edition that they leave, where the new one has none.
--             Its creator's copies take all that differs, since those are their own words
--   settled   the fields in which both editions agree, so that confirmed details stay confirmed
--   unsettled the other fields
create function private.destination(movie uuid, edition uuid, owner uuid) returns jsonb language plpgsql stable as $$
declare
  named editions := (select e from editions e where id = edition);
  kept editions := (
    select e from editions e where id = coalesce(named.merged_into, edition) and (
      status = 'approved' or (
        status in ('pending', 'rejected') and owner = (select created_by from edition_submissions where edition_id = e.id)
      )
    )
  );
  is_creator boolean := exists (select from edition_submissions where edition_id = edition and created_by = owner);
  left_behind private.remains;
  film record;
  words jsonb;
  kept_words jsonb;
  settled text[];
begin
  if kept.id = edition then
    return jsonb_build_object('movie_id', kept.movie_id, 'edition_id', edition, 'stays', true);
  elsif named.status in ('merged', 'retired') then
    left_behind.movie_id := named.movie_id;
    left_behind.words := private.details_of(named);
  elsif edition is not null then
    left_behind := private.remains_of(edition, owner);
  end if;
  film := private.film_now(coalesce(kept.movie_id, left_behind.movie_id, movie), owner);
  if film.id is null then
    film := private.film_now(movie, owner);
  end if;
  words := coalesce(left_behind.words, film.details);
  kept_words := case when kept.id is null then {{edition_defaults}} else private.details_of(kept) end;
  settled := array(select key from jsonb_each(kept_words) where kept.id is not null and value = words -> key);
  return jsonb_build_object(
    'movie_id', film.id, 'edition_id', kept.id, 'was_withdrawn', left_behind.owner_id is not null,
    'carried', (
      select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(words), lateral (select {{edition_defaults}} -> key as blank) field
      where value not in (blank, kept_words -> key) and (key = 'barcode' or kept_words -> key = blank or is_creator)
    ),
    'settled', settled,
    'unsettled', array(select unnest(private.edition_fields()) except select unnest(settled))
  );
end $$;

-- The film, edition, own details and barcode of a copy that has gone to its destination. A null among
-- its confirmed details is something that its edition had from another copy, and a withdrawal leaves that out.
create function private.arrived(subject jsonb, destination jsonb) returns jsonb language plpgsql immutable as $$
declare
  own jsonb := coalesce(nullif(subject -> 'edition_hint', 'null'), '{}');
  confirmed jsonb := coalesce(nullif(subject -> 'confirmed_details', 'null'), '{}');
begin
  if not destination ? 'stays' then
    if not (destination -> 'was_withdrawn')::boolean then
      confirmed := jsonb_strip_nulls(confirmed);
    end if;
    own := jsonb_strip_nulls(
      (destination -> 'carried') || (confirmed - translate(destination ->> 'settled', '[]', '{}')::text[]) || jsonb_strip_nulls(own)
    );
    confirmed := confirmed - translate(destination ->> 'unsettled', '[]', '{}')::text[];
  end if;
  return jsonb_build_object(
    'movie_id', destination -> 'movie_id', 'edition_id', destination -> 'edition_id',
    'edition_hint', nullif(own - 'barcode', '{}'), 'confirmed_details', nullif(confirmed, '{}'),
    'barcode', coalesce(subject ->> 'barcode', own ->> 'barcode')
  );
end $$;

-- For each of one owner's subjects, in order, what `arrived` gives, or null if it names no film.
create function private.followed(subjects jsonb[], owner uuid) returns jsonb[] language plpgsql stable as $$
begin
  return array(
    with destinations as materialized (
      select case when movie is not null then private.destination(movie::uuid, edition::uuid, owner) end as destination,
        array_agg(subject) as alike, array_agg(place) as places
      from unnest(subjects) with ordinality as listed (subject, place),
        lateral (select subject ->> 'movie_id' as movie, subject ->> 'edition_id' as edition) named
      group by movie, edition
    )
    select case when destination is not null then private.arrived(subject, destination) end
    from destinations, unnest(alike, places) as listed (subject, place) order by place
  );
end $$;

create function private.subject_of(tape copy_states) returns jsonb language sql immutable
return jsonb_build_object(
  'movie_id', tape.movie_id, 'edition_id', tape.edition_id, 'edition_hint', tape.edition_hint,
  'confirmed_details', tape.confirmed_details, 'barcode', tape.barcode
);

-- A collector's own act is held to the size of one change, and a moderator's is not.
create function private.require_small_move(kind text, ids uuid[], bytes_each int) returns void language sql
begin atomic
  select require_small_change(ids, cardinality(ids), cardinality(ids)::bigint * bytes_each)
  where kind in ('withdraw', 'match', 'own_title', 'own_edition');
end;

-- Takes copies off an edition that has been merged, retired or withdrawn, or whose approval was taken back.
create function private.leave_edition(kind text, former editions) returns void language plpgsql as $$
declare
  batch record;
begin
  perform private.require_small_move(
    kind, array(select id from copies where edition_id = former.id), octet_length(private.details_of(former)::text)
  );
  for batch in
    select owner_id, array_agg(id) as ids from (
      select id, owner_id, row_number() over (partition by owner_id) / 1000 as part from copies where edition_id = former.id
    ) held
    group by owner_id, part
  loop
    perform private.write_copies(null, kind, array_agg(id), private.followed(array_agg(private.subject_of(s)), batch.owner_id))
    from copy_states s where id = any (batch.ids);
  end loop;
end $$;

-- Puts editions with their copies, and copies that have no edition, under another film. The latter
-- gain `details` where they say nothing themselves.
create function private.move_to_film(kind text, film uuid, edition_ids uuid[], copy_ids uuid[], details jsonb default '{}')
returns void language plpgsql as $$
declare
  ids uuid[];
begin
  set constraints copy_on_edition deferred;
  update editions set movie_id = film where id = any (edition_ids);
  ids := copy_ids || array(select id from copies where edition_id = any (edition_ids));
  if ids <> '{}' then
    perform private.require_small_move(kind, ids, octet_length(details::text));
    perform private.write_copies(null, kind, array_agg(id), array_agg(jsonb_build_object(
      'movie_id', film,
      'edition_hint', case when edition_id is null then nullif(details || coalesce(edition_hint, '{}'), '{}') else edition_hint end
    )))
    from copy_states where id = any (ids) and (edition_id is null or edition_id = any (edition_ids));
  end if;
  set constraints copy_on_edition immediate;
end $$;

-- Call it as an edition's fields become `changes`. What a copy had confirmed of them is its own detail
-- again, unless its owner is the `author` of the correction, and what now agrees is confirmed.
create function private.follow_correction(kind text, edition uuid, changes jsonb, author uuid) returns void
language plpgsql as $$
declare
  changed text[] := array(select jsonb_object_keys(changes));
  ids uuid[] := array(
    select id from copy_states where edition_id = edition and (confirmed_details ?| changed or edition_hint ?| changed)
  );
begin
  perform private.require_small_move(kind, ids, 0);
  perform private.write_copies(null, kind, array_agg(id), array_agg(jsonb_build_object(
    'edition_hint', nullif((coalesce(edition_hint, '{}') - changed) || differing, '{}'),
    'confirmed_details', nullif((coalesce(confirmed_details, '{}') - changed) || agreeing, '{}')
  )))
  from copy_states, lateral (
    select coalesce(jsonb_object_agg(key, value) filter (where value <> changes -> key), '{}') as differing,
      coalesce(jsonb_object_agg(key, value) filter (where value = changes -> key), '{}') as agreeing
    from jsonb_each(
      coalesce(case when owner_id is distinct from author then jsonb_strip_nulls(confirmed_details) end, '{}')
      || coalesce(edition_hint, '{}')
    )
    where changes ? key
  ) said
  where id = any (ids);
end $$;
