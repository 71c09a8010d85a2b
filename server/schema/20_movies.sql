-- Movies, and who may see them.

-- Not `created_by`, which would give away who submitted a title's edition.
grant select (
  id, tmdb_id, title, release_year, poster_path, overview, cached_at, approved_edition_count,
  is_public, changed_xid, imdb_id, other_titles, merged_into
) on movies to vhs_app;

create trigger stamp_change before update on movies for each row
when (
  (old.tmdb_id, old.title, old.release_year, old.poster_path)
  is distinct from (new.tmdb_id, new.title, new.release_year, new.poster_path)
) execute function private.stamp_change();

create view movie_documents with (security_invoker) as
select m.id, to_json(document) as document
from movies m, lateral (select m.id, m.tmdb_id, m.title, m.release_year, m.poster_path) document;
grant select on movie_documents to vhs_app;

-- Foreign keys ignore row rules, so whatever refers to a movie also checks this. Seeing somebody's
-- hand-added title is not enough: they can still rename it, or take it away.
create function can_build_on(movie uuid) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return is_signed_in()
    and exists (select from movies where id = movie and merged_into is null and (is_public or created_by = viewer_id()));
end $$;
grant execute on function can_build_on to vhs_app;

-- A title that was added by hand may be a home video. It shows only beside something of its
-- creator's that the viewer may see.
create function can_see_use_of_movie(movie uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from shelved_copies where movie_id = movie)
    or exists (select from editions where movie_id = movie)
    or exists (select from reviews where movie_id = movie)
    or exists (select from suggestions where pending_movie_id = movie);
end $$;
grant execute on function can_see_use_of_movie to vhs_app;

-- One policy, so that the cheap tests come first. Separate ones are tried in no useful order.
create policy public_own_or_used_read on movies for select using (
  (is_public and (select is_signed_in()))
  or created_by = (select viewer_id())
  or can_see_use_of_movie(id)
);

-- Everything that keeps a movie's row alive, whoever may see it.
create view private.movie_references with (security_invoker) as
select movie_id from copies
union all select movie_id from editions
union all select movie_id from reviews
union all select movie_id from wants
union all select movie_id from import_rows
union all select pending_movie_id from suggestions
union all select m.id from suggestions join movies m on m.id = suggested_movie_id and m.is_public
union all select merged_into from movies
union all select former_movie_id from decisions;
