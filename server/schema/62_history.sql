-- Past decisions, and taking them back.

create function author_of_item(edition uuid, suggestion uuid) returns uuid language sql stable
return case when suggestion is null
  then (select created_by from edition_submissions where edition_id = edition)
  else (select author_id from suggestions where id = suggestion) end;

-- Why the viewer cannot take a decision back, as a refusal. All null if they can.
create function take_back_obstacle(decision uuid, out status int, out code text, out message text)
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  made decisions;
  target editions;
  author uuid;
begin
  perform require_moderator();
  select * into made from decisions where id = decision;
  select * into target from editions where id = made.edition_id;
  author := author_of_item(made.edition_id, made.suggestion_id);

  select obstacle.status, obstacle.code, obstacle.message into status, code, message
  from (values
    (made.id is null, 404, 'not_found', 'That decision was not found.'),
    (made.taken_back_at is not null, 409, 'already_decided', 'This has already been taken back.'),
    (author = viewer_id(), 403, 'own_item', 'You submitted this, so another moderator is needed.'),
    (
      made.suggestion_id is not null and target.status <> 'approved',
      409, 'changed', 'Its edition is no longer in the catalog.'
    ),
    (
      made.suggestion_id is null and (target.status <> made.verdict or exists (
        select from decisions later
        where edition_id = target.id and suggestion_id is null
          and edition_version > made.edition_version and taken_back_at is null
      )),
      409, 'changed', 'The edition has been sent again since.'
    ),
    (
      private.values_of(target, made.after) <> made.after,
      409, 'changed', 'What it changed has been changed again since.'
    ),
    (
      exists (
        select from suggestions
        where id = made.suggestion_id and suggested_movie_id is not null
          and not exists (select from movies where id = suggested_movie_id)
      ),
      409, 'changed', 'The title that it proposed has been deleted.'
    ),
    (
      made.suggestion_id is null and exists (
        select from copies where edition_id = target.id and owner_id is distinct from author
      ),
      409, 'in_use', 'Other collectors own this edition now. Suggest a fix instead.'
    ),
    (
      made.suggestion_id is null and exists (
        select from suggestions s where target_id = target.id and s.status = 'pending'
      ),
      409, 'in_use', 'A suggestion for this edition is waiting. Decide that first.'
    )
  ) as obstacle (applies, status, code, message)
  where applies limit 1;
end $$;

create function private.undo(made decisions) returns void language plpgsql as $$
begin
  if made.before <> '{}' then
    perform private.apply_changes(made.edition_id, made.before);
  end if;
  update decisions set taken_back_at = now(), taken_back_by = viewer_id() where id = made.id;
  if made.suggestion_id is null then
    perform private.set_verdict(made.edition_id, null, null, null);
  else
    update suggestions
    set status = 'pending', reviewer_id = null, review_note = null, version = version + 1
    where id = made.suggestion_id;
  end if;
end $$;

-- Undoes a decision, and returns its item to the queue.
create function take_back(decision uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  made decisions;
begin
  perform require_moderator();
  perform from editions where id = (select edition_id from decisions where id = decision) for update;
  perform refuse(status, code, message) from take_back_obstacle(decision) where status is not null;
  select * into made from decisions where id = decision;
  perform private.undo(made);

  -- Editions that were rejected for repeating this one have lost their reason, and return too.
  if made.suggestion_id is null then
    perform private.undo((
      select latest from decisions latest
      where latest.edition_id = twin.edition_id and suggestion_id is null
      order by edition_version desc limit 1
    ))
    from edition_submissions twin where duplicate_of = made.edition_id;
  end if;
end $$;

create view decision_documents with (security_invoker) as
select d.id, d.edition_id, d.created_at, to_json(document) as document
from decisions d, lateral (
  select d.id, d.suggestion_id, d.verdict, d.note, iso(d.created_at) as created_at,
    iso(d.taken_back_at) as taken_back_at,
    with_movie_named(d.before - 'status') as before, with_movie_named(d.after - 'status') as after,
    (
      select json_build_object(
        'before', with_movie_named(base_values), 'after', with_movie_named(proposed_changes), 'reason', reason
      )
      from suggestions where id = d.suggestion_id
    ) as proposal,
    (select document from user_documents where id = d.moderator_id) as moderator,
    (select document from user_documents where id = (select author_of_item(d.edition_id, d.suggestion_id))) as author,
    (select document from user_documents where id = d.taken_back_by) as taken_back_by,
    (select message from take_back_obstacle(d.id)) as take_back_obstacle,
    (select with_movie from edition_documents where id = d.edition_id) as edition
) document;

grant select on decision_documents to vhs_app;
grant execute on function author_of_item, take_back_obstacle, take_back to vhs_app;
