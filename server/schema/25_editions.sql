-- Editions, and who may see them and their submissions.

create policy creator_or_moderator_read on edition_submissions for select using (
  created_by = (select viewer_id()) or (select viewer_is_moderator())
);
grant select on edition_submissions to vhs_app;

-- Like viewer_friend_ids, these are functions to keep rare cases out of common plans.
create function can_see_submission(edition uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from edition_submissions where edition_id = edition);
end $$;

create function submitted_by_viewer(edition uuid) returns boolean language plpgsql stable as $$
begin
  return exists (
    select from edition_submissions where edition_id = edition and created_by = viewer_id()
  );
end $$;

create function rejection_of(edition uuid) returns edition_submissions language plpgsql stable as $$
begin
  return (select s from edition_submissions s where s.edition_id = edition);
end $$;

-- Whether the viewer may put it on a shelf. A moderator sees more than that.
create function is_usable(edition uuid, status text) returns boolean language sql stable
return status = 'approved' or (status in ('pending', 'rejected') and submitted_by_viewer(edition));

grant execute on function can_see_submission, submitted_by_viewer, rejection_of, is_usable to vhs_app;
create policy approved_or_submitted_read on editions for select using (
  (status in ('approved', 'merged') and (select is_signed_in())) or can_see_submission(id)
);
create policy submit on editions for insert with check (can_build_on(movie_id));
grant select, insert (id, movie_id, {{edition_fields}}) on editions to vhs_app;

create function private.record_submission() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into edition_submissions (edition_id, created_by) select id, viewer_id() from added;
  return null;
end $$;
create trigger record_submission after insert on editions referencing new table as added
for each statement execute function private.record_submission();

create function private.next_version() returns trigger language plpgsql as $$
begin
  new.version := old.version + 1;
  return new;
end $$;
-- Storing its search keys is no change to an edition.
create trigger next_version before update on editions for each row
when (old.search_words is not null or new.search_words is null) execute function private.next_version();
create trigger stamp_change before update on editions for each row
execute function private.stamp_change();

create function private.count_approved_editions() returns trigger language plpgsql as $$
begin
  if old.status = 'approved' then
    update movies set approved_edition_count = approved_edition_count - 1 where id = old.movie_id;
  end if;
  if new.status = 'approved' then
    update movies set approved_edition_count = approved_edition_count + 1, has_joined_catalog = true
    where id = new.movie_id;
  end if;
  return null;
end $$;
create trigger count_approved_editions after insert or delete or update of status, movie_id
on editions for each row execute function private.count_approved_editions();

-- `document` is the contract's Edition, and `with_movie` its EditionWithMovie.
create view edition_documents with (security_invoker) as
select e.id, e.movie_id, e.barcode, e.status, e.version, e.created_at,
  e.release_year, is_usable(e.id, e.status) as usable,
  to_json(fields) as document, to_json(with_movie) as with_movie
from editions e,
lateral (
  select e.id, e.movie_id, {{e.edition_fields}}, e.status,
    case when e.status = 'rejected' then (rejection_of(e.id)).review_note end as review_note,
    case when e.status = 'rejected' then (rejection_of(e.id)).duplicate_of end as duplicate_of
) fields,
lateral (
  select fields.*, (select document from movie_documents m where m.id = e.movie_id) as movie
) with_movie;
grant select on edition_documents to vhs_app;

-- That edition or, if it was merged, the one that was kept.
create function current_edition(edition uuid) returns uuid language plpgsql stable as $$
begin
  return coalesce((select merged_into from editions where id = edition), edition);
end $$;
grant execute on function current_edition to vhs_app;

-- Private shelves count too, which is why it is only ever a number.
create function edition_owner_count(edition uuid) returns int
language sql stable security definer set search_path = public, pg_temp as $$
  select count(distinct owner_id)::int from shelved_copies
  where edition_id = edition and not hidden and owner_id not in (table private.suspended_users)
    and is_signed_in() and exists (
      select from editions e join edition_submissions s on s.edition_id = e.id
      where e.id = edition and (e.status = 'approved' or s.created_by = viewer_id() or viewer_is_moderator())
    )
$$;
grant execute on function edition_owner_count to vhs_app;
