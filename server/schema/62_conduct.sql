-- Reports, and what moderators do about them.

create policy own_read on reports for select using (reporter_id = (select viewer_id()));
-- Not `person_id`, which would give away who submitted an edition.
grant select (id, target_type, target_id, reason, created_at) on reports to vhs_app;

create view report_documents with (security_invoker) as
select r.id, r.target_id, to_json(document) as document
from reports r, lateral (select r.id, r.target_type, r.target_id, r.reason, iso(r.created_at) as created_at) document;

-- Under the viewer's row rules, so that only what they can see can be reported.
create function private.check_report() returns trigger language plpgsql as $$
begin
  if exists (select from reports where id = new.id or (target_id = new.target_id and target_type = 'review')) then
    return null;
  elsif not (case new.target_type
    when 'review' then exists (select from reviews where id = new.target_id)
    when 'user' then exists (select from users where id = new.target_id)
      or exists (select from blocks where blocked_id = new.target_id)
    when 'edition' then exists (select from editions where id = new.target_id)
    else exists (select from movies where id = new.target_id)
  end) then
    perform refuse(404, 'not_found', 'What you are reporting was not found.');
  elsif viewer_id() in (new.target_id, (select user_id from reviews where id = new.target_id)) then
    perform refuse(400, 'invalid', 'You can’t report yourself.');
  end if;
  return new;
end $$;
create trigger check_report before insert on reports for each row execute function private.check_report();

create function private.describe_report() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  case new.target_type
    when 'review' then select user_id, body into new.person_id, new.quote from reviews where id = new.target_id;
    when 'user' then new.person_id := new.target_id;
    when 'edition' then new.person_id := (select created_by from edition_submissions where edition_id = new.target_id);
    else select created_by, title into new.person_id, new.quote from movies where id = new.target_id;
  end case;
  return new;
end $$;
create trigger describe_report before insert on reports for each row execute function private.describe_report();

create policy own_insert on reports for insert with check (reporter_id = (select viewer_id()));
grant insert (id, target_type, target_id, reason) on reports to vhs_app;
grant select on report_documents to vhs_app;

-- A moderator never sees a report about themselves.
create view private.open_reports with (security_invoker) as
select * from reports where decision_id is null and person_id is distinct from viewer_id();

-- As the tables' owner, so that blocking the moderators hides nothing that was reported.
create function report_page(after_time timestamptz, after_id uuid, page_size int) returns json
language sql stable security definer set search_path = public, pg_temp as $$
  select require_moderator();
  select page_document(array_agg(to_json(document)), array_agg(r.created_at), array_agg(r.id), page_size)
  from (
    select * from private.open_reports where (created_at, id) > (after_time, after_id)
    order by created_at, id limit page_size + 1
  ) r, lateral (
    select r.id, r.target_type, r.target_id, r.reason, r.quote, iso(r.created_at) as created_at,
      (select document from user_documents where id = r.reporter_id) as reporter,
      (select document from user_documents where id = r.person_id) as person,
      (select not is_moderator and suspension_note is null from users where id = r.person_id) is true as can_suspend,
      (
        select document from movie_documents join movies m using (id)
        where (m.is_public or r.edition_id is not null) and id = coalesce(
          r.movie_id, (select movie_id from reviews where id = r.review_id),
          (select movie_id from editions where id = r.edition_id)
        )
      ) as movie
  ) document
$$;

create function private.record_act(action text, person uuid, note text, quote text default null, review uuid default null)
returns uuid language plpgsql as $$
declare
  decision uuid;
begin
  if coalesce(note, '') !~ '\S' then
    perform refuse(400, 'invalid', 'Say why.', 'note');
  end if;
  insert into decisions (action, verdict, moderator_id, by_operator, note, before, after, person_id, quote, review_id)
  values (action, 'approved', viewer_id(), viewer_id() is null, note, '{}', '{}', person, quote, review)
  returning id into decision;
  return decision;
end $$;

create function dismiss_report(report uuid) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  decision uuid;
begin
  perform require_moderator();
  perform from reports where id = report for update;
  update private.open_reports set decision_id = private.record_act('report_dismiss', person_id, reason, quote)
  where id = report returning decision_id into decision;
  if not found then
    perform refuse(409, 'already_decided', 'That report is no longer open.');
  end if;
  update decisions set report_id = report where id = decision;
  return decision;
end $$;

-- A report's words go with it, as when its sender deletes their account.
create function private.forget_reason() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update decisions set note = null, report_id = null where report_id = old.id;
  return null;
end $$;
create trigger forget_reason after delete on reports for each row execute function private.forget_reason();

create function remove_review(review uuid, note text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target reviews;
  decision uuid;
begin
  perform require_moderator();
  select * into target from reviews where id = review for update;
  if not found then
    perform refuse(404, 'not_found', 'That review was not found.');
  elsif target.is_appended then
    return remove_review(target.folded_into, note);
  elsif target.removal_note is not null then
    perform refuse(409, 'already_decided', 'That review has already been removed.');
  elsif target.user_id = viewer_id() then
    perform refuse(403, 'own_item', 'That review is your own. You can delete it.');
  end if;
  decision := private.record_act('review_remove', target.user_id, note, target.body, review);
  update reviews set removal_note = note where id = review;
  update reports set decision_id = decision
  where decision_id is null
    and review_id = any (review || array(select id from reviews where folded_into = review and is_appended));
  return decision;
end $$;

create function private.suspend(person uuid, note text) returns uuid language plpgsql as $$
declare
  decision uuid := private.record_act('user_suspend', person, note);
begin
  update users set suspension_note = note where id = person and suspension_note is null;
  if not found then
    perform refuse(409, 'already_decided', 'That account is already suspended.');
  end if;
  -- What they gave to the catalog still shows, so reports of that stay open.
  update reports r set decision_id = decision
  where decision_id is null and person_id = person and edition_id is null
    and not exists (select from movies where id = r.movie_id and is_public);
  return decision;
end $$;

create function suspend_user(person uuid, note text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform require_moderator();
  case (select is_moderator from users where id = person for no key update)
    when false then return private.suspend(person, note);
    when true then perform refuse(403, 'forbidden', 'Only the operator can suspend a moderator.');
    else perform refuse(404, 'not_found', 'That collector was not found.');
  end case;
end $$;

grant execute on function report_page, dismiss_report, remove_review, suspend_user to vhs_app;
