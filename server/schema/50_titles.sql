-- Writing movies: TMDB's films as they are cached, and titles added by hand.

-- Moves what `whose` attached to one movie onto another, or what anybody did if `whose` is null.
-- Somebody who reviewed both gets one review with both texts. If those are too long for one, or one
-- of them was removed, they stay apart.
create function private.move_contents(kind text, old_movie uuid, new_movie uuid, whose uuid, details jsonb) returns void
language plpgsql as $$
begin
  perform private.move_to_film(
    kind, new_movie,
    array(
      select id from editions where movie_id = old_movie
        and (whose is null or id in (select edition_id from edition_submissions where created_by = whose))
    ),
    array(select id from copies where movie_id = old_movie and edition_id is null and owner_id = coalesce(whose, owner_id)),
    details
  );
  update wants set movie_id = new_movie
  where movie_id = old_movie and edition_id is null and owner_id = coalesce(whose, owner_id);
  with pairs as materialized (
    select other.id as other_id, kept.id as kept_id, joined,
      length(joined) <= 5000 and num_nonnulls(other.removal_note, kept.removal_note) = 0 as can_join
    from reviews other join reviews kept using (user_id),
      concat_ws(E'\n\n', kept.body, nullif(other.body, kept.body)) joined
    where other.movie_id = old_movie and kept.movie_id = new_movie and user_id = coalesce(whose, user_id)
  ), lengthened as (
    update reviews set body = nullif(joined, '') from pairs where id = kept_id and can_join
  )
  update reviews set folded_into = kept_id, is_appended = can_join from pairs where id = other_id;
  update reviews set movie_id = new_movie
  where movie_id = old_movie and user_id = coalesce(whose, user_id) and folded_into is null;
  update suggestions set proposed_changes = jsonb_build_object('movie_id', new_movie), version = version + 1
  where suggested_movie_id = old_movie and (whose is null or author_id = whose);
  update import_rows set movie_id = new_movie where movie_id = old_movie and owner_id = coalesce(whose, owner_id);
  update movies set merged_into = new_movie where merged_into = old_movie;
end $$;

create function private.delete_unused_titles(ids uuid[]) returns void language sql
begin atomic
  delete from movies m where id = any (ids) and not exists (select from private.movie_references where movie_id = m.id);
end;

-- An import adds a title in the transaction that adds its first copy or want.
create function private.came_with_import(movie uuid, imported_at timestamptz) returns boolean language sql stable as $$
  select exists (select from public.movies where id = movie and created_by = public.viewer_id() and cached_at = imported_at)
$$;

-- Moves them for good: the old movie goes, unless something still needs it, and its id leads to the new.
create function private.move_to_movie(kind text, old_movie uuid, new_movie uuid, whose uuid, details jsonb default '{}')
returns void language plpgsql as $$
begin
  perform private.move_contents(kind, old_movie, new_movie, whose, details);
  delete from reviews where movie_id = old_movie and is_appended;
  perform private.keep_remains(old_movie, whose, new_movie, details);
  perform private.delete_unused_titles(array[old_movie]);
end $$;

-- The scheduled job writes films too, and has no viewer.
create function private.require_viewer_or_job() returns void language sql
begin atomic
  select refuse(401, 'signed_out', 'Sign in to continue.') where not is_signed_in() and current_setting('role') = 'vhs_app';
end;

-- Stores a film as TMDB gave it. `former_id` is the id that TMDB dropped in its favour, if any.
create function cache_tmdb_movie(film jsonb, keys jsonb, former_id int) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  former uuid := (select id from movies where tmdb_id = former_id);
  cached uuid;
begin
  perform private.require_viewer_or_job();
  perform private.lock_all_shelves() where former_id <> (film ->> 'tmdb_id')::int;
  -- With no row for the new id, the old row takes it, and nothing has to move.
  update movies set tmdb_id = (film ->> 'tmdb_id')::int
  where id = former and not exists (select from movies where tmdb_id = (film ->> 'tmdb_id')::int);

  insert into movies (tmdb_id, imdb_id, title, other_titles, release_year, poster_path, overview)
  select tmdb_id, imdb_id, title, other_titles, release_year, poster_path, overview
  from jsonb_populate_record(null::movies, film)
  on conflict (tmdb_id) do update
  set (imdb_id, title, other_titles, release_year, poster_path, overview, cached_at) = (
    excluded.imdb_id, excluded.title, excluded.other_titles, excluded.release_year,
    excluded.poster_path, excluded.overview, now()
  )
  returning id into cached;
  perform private.set_title_keys(cached, keys);
  if former <> cached and not exists (select from movies where id in (former, cached) and merged_into is not null) then
    perform private.move_to_movie('merge', former, cached, null);
  end if;
  return cached;
end $$;

-- Keeps only what collectors need to know their tapes by. A film that is not gone stays due.
create function forget_tmdb_details(film_id int, is_gone boolean) returns void
language sql security definer set search_path = public, pg_temp as $$
  select private.require_viewer_or_job();
  update movies set poster_path = null, overview = '', other_titles = '{}',
    cached_at = case when is_gone then now() else cached_at end
  where tmdb_id = film_id
$$;

-- An id that exists is passed over, so a retry is safe.
create function add_titles(titles jsonb) returns void
language sql security definer set search_path = public, pg_temp as $$
  with given as (
    select * from jsonb_to_recordset(titles)
      as t (id uuid, title text, release_year int, imdb_id text, claimed_tmdb_id int, keys jsonb)
    where is_signed_in()
  ), added as (
    insert into movies (id, title, release_year, imdb_id, claimed_tmdb_id, created_by)
    select id, title, release_year, imdb_id, claimed_tmdb_id, viewer_id() from given
    on conflict do nothing returning id
  )
  insert into private.title_keys
  select id, key, value::boolean from added join given using (id), jsonb_each(keys)
$$;

-- The viewer's hand-added titles that are still theirs to change.
create function editable_titles() returns table (id uuid, created_at timestamptz)
language sql stable security definer set search_path = public, pg_temp as $$
  select id, cached_at from movies where created_by = viewer_id() and not is_public
$$;

-- Those titles, with all that helps to find their films, by the names of a sheet's columns.
create function titles_to_match(most int) returns json
language sql stable security definer set search_path = public, pg_temp as $$
  select coalesce(json_agg(listed), '[]') from (
    select id, title, release_year as year, imdb_id, claimed_tmdb_id as tmdb_id, (
      select min((edition_hint ->> 'release_year')::int) from shelved_copies c join copy_details on copy_id = c.id
      where c.movie_id = m.id
    ) as release_year
    from movies m where created_by = viewer_id() and not is_public order by title limit most
  ) listed
$$;

create function is_editable_title(movie uuid) returns boolean
language sql stable security definer set search_path = public, pg_temp
return exists (select from movies where id = movie and created_by = viewer_id() and not is_public);

create function own_title_named(words text, made_in int) returns uuid
language sql stable security definer set search_path = public, pg_temp as $$
  select id from movies
  where created_by = viewer_id() and merged_into is null and title = words and release_year is not distinct from made_in
  order by id limit 1
$$;

create function private.lock_editable_title(movie uuid) returns void language plpgsql as $$
begin
  perform lock_shelf();
  perform from movies where id = movie for no key update;
  if not is_editable_title(movie) then
    perform refuse(
      403, 'forbidden', 'Only its creator can change a title, until it is public. Suggest a fix instead.'
    );
  end if;
end $$;

create function correct_title(movie uuid, new_title text, new_year int, keys jsonb) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.lock_editable_title(movie);
  -- No field of its copies changes, but an undo must not remove them as untouched.
  perform private.record(gen_random_uuid(), viewer_id(), 'own_title', array_agg(id), array_agg('{}'::jsonb), array_agg('{}'::jsonb))
  from shelved_copies where movie_id = movie and owner_id = viewer_id()
    and exists (select from movies where id = movie and (title, release_year) is distinct from (new_title, new_year));
  update movies set title = new_title, release_year = new_year where id = movie;
  perform private.set_title_keys(movie, keys);
  -- A moderator who read the old title must look again.
  update editions set version = version where movie_id = movie;
  update suggestions set version = version + 1 where pending_movie_id = movie;
end $$;

create function match_title(movie uuid, film uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.lock_editable_title(movie);
  if not exists (select from movies where id = film and tmdb_id is not null) then
    perform refuse(404, 'not_found', 'That movie was not found.');
  end if;
  perform private.move_to_movie('own_title', movie, film, viewer_id());
  if exists (select from reviews where movie_id = movie) then
    perform refuse(409, 'too_long', 'You have reviewed both, and the texts cannot be joined. Shorten or delete one first.');
  end if;
end $$;

create function delete_title(movie uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform private.lock_editable_title(movie);
  if exists (select from private.movie_references where movie_id = movie) then
    perform refuse(
      409, 'in_use', 'This title still has a copy, a want, an edition, a review, a suggestion or an import row of yours.'
    );
  end if;
  delete from movies where id = movie;
end $$;

grant execute on function
  cache_tmdb_movie, forget_tmdb_details, add_titles, editable_titles, titles_to_match, is_editable_title,
  own_title_named, correct_title, match_title, delete_title
to vhs_app;
