-- Ratings and reviews.

create policy signed_in_read on reviews for select using ((select viewer_id()) is not null and not is_appended);
create policy own_insert on reviews for insert
  with check (user_id = (select viewer_id()) and can_build_on(movie_id));
create policy own_update on reviews for update using (user_id = (select viewer_id()));
create policy own_delete on reviews for delete using (user_id = (select viewer_id()));
grant select, insert (movie_id, rating, body), update (rating, body), delete on reviews to vhs_app;

create trigger stamp_update before update on reviews for each row
when ((old.rating, old.body) is distinct from (new.rating, new.body))
execute function private.stamp_update();

create view review_documents with (security_invoker) as
select r.id, r.movie_id, r.user_id, r.created_at, to_json(document) as document
from reviews r, lateral (
  select r.id, r.movie_id, (select document from user_documents u where u.id = r.user_id) as "user",
    r.rating, r.body, iso(r.created_at) as created_at, iso(r.updated_at) as updated_at
) document;
grant select on review_documents to vhs_app;
