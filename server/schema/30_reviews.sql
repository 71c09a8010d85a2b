-- Ratings and reviews.

create function reported_review_ids() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(select review_id from reports where reporter_id = viewer_id() and review_id is not null);
end $$;
grant execute on function reported_review_ids to vhs_app;

create policy own_or_shown_read on reviews for select using (
  (select is_signed_in()) and not is_appended
  and (removal_note is null or user_id = (select viewer_id()))
  and user_id not in (select unseen_user_ids()) and id <> all ((select reported_review_ids())::uuid[])
);
create policy own_insert on reviews for insert
  with check (user_id = (select viewer_id()) and can_build_on(movie_id));
create policy own_update on reviews for update using (user_id = (select viewer_id()));
create policy own_delete on reviews for delete using (user_id = (select viewer_id()));
grant select, insert (movie_id, rating, body), update (rating, body), delete on reviews to vhs_app;

create trigger stamp_update before update on reviews for each row
when ((old.rating, old.body) is distinct from (new.rating, new.body))
execute function private.stamp_update();

create function private.refuse_removed() returns trigger language plpgsql as $$
begin
  perform refuse(403, 'removed', 'A moderator removed this review. Delete it if you want to write another.');
end $$;
create trigger refuse_removed before update on reviews for each row
when (old.removal_note is not null and current_user = 'vhs_app') execute function private.refuse_removed();

create view review_documents with (security_invoker) as
select r.id, r.movie_id, r.user_id, r.created_at, to_json(document) as document
from reviews r, lateral (
  select r.id, r.movie_id, (select document from user_documents u where u.id = r.user_id) as "user",
    r.rating, r.body, r.removal_note, iso(r.created_at) as created_at, iso(r.updated_at) as updated_at
) document;
grant select on review_documents to vhs_app;

-- Every viewer gets the same figures, whomever they have blocked and whatever they have reported.
create function rating_of(movie uuid, out average_rating float, out review_count int)
language sql stable security definer set search_path = public, pg_temp as $$
  select round(avg(rating), 1)::float, count(*)::int from reviews
  where movie_id = movie and removal_note is null and not is_appended
    and user_id not in (table private.suspended_users) and is_signed_in()
$$;
grant execute on function rating_of to vhs_app;
