-- Moderators' decisions. Each locks the edition's row first, so that the first of two wins.

create policy moderator_read on decisions for select using ((select viewer_is_moderator()));

create view decision_documents with (security_invoker) as
select d.id, d.created_at, to_json(document) as document
from decisions d, lateral (
  select d.id, d.suggestion_id, d.verdict, d.note, iso(d.created_at) as created_at,
    iso(d.taken_back_at) as taken_back_at,
    with_movie_named(d.before - 'status') as before, with_movie_named(d.after - 'status') as after,
    (select document from user_documents where id = d.moderator_id) as moderator,
    (select with_movie from edition_documents where id = d.edition_id) as edition
) document;

create function require_moderator() returns void language plpgsql stable as $$
begin
  if not viewer_is_moderator() then
    perform refuse(403, 'forbidden', 'Only moderators can do that.');
  end if;
end $$;

create function private.require_open(author uuid, status text, version int, seen_version int)
returns void language plpgsql as $$
begin
  if status is null then
    perform refuse(404, 'not_found', 'That item was not found.');
  elsif author = viewer_id() then
    perform refuse(403, 'own_item', 'You submitted this, so another moderator is needed.');
  elsif status <> 'pending' then
    perform refuse(409, 'already_decided', 'This has already been decided.');
  elsif version is distinct from seen_version then
    perform refuse(409, 'changed', 'This changed after you opened it. Look again.');
  end if;
end $$;

create function private.decide(
  edition editions, suggestion uuid, verdict text, note text, changes jsonb
) returns void language plpgsql as $$
begin
  if verdict = 'rejected' and coalesce(note, '') !~ '\S' then
    perform refuse(400, 'invalid', 'Say why, so that the contributor can put it right.', 'note');
  end if;
  if changes <> '{}' then
    perform private.apply_changes(edition.id, changes);
  end if;
  insert into decisions (edition_id, suggestion_id, verdict, moderator_id, note, before, after, edition_version)
  select id, suggestion, verdict, viewer_id(), note, private.values_of(edition, changes), changes, version
  from editions where id = edition.id;
end $$;

create function decide_edition(
  edition uuid, verdict text, seen_version int, note text, tidied jsonb, twin uuid
) returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target editions;
begin
  perform require_moderator();
  select * into target from editions where id = edition for update;
  perform private.require_open(
    (select created_by from edition_submissions where edition_id = edition),
    target.status, target.version, seen_version
  );
  perform private.require_only(tidied, '{ {{edition_text_fields}} }');
  tidied := private.without_unchanged(target, tidied);
  if exists (
    select from jsonb_each_text(tidied)
    where match_key(coalesce(value, '')) <> match_key(coalesce(to_jsonb(target) ->> key, ''))
  ) then
    perform refuse(400, 'not_tidying', 'Tidying may change only letter case, spacing and punctuation.');
  end if;
  if twin is not null and not exists (select from editions where id = twin and status = 'approved') then
    perform refuse(400, 'invalid', 'It can only be a duplicate of an approved edition.', 'duplicate_of');
  end if;
  perform private.decide(target, null, verdict, note, tidied || jsonb_build_object('status', verdict));
  perform private.set_verdict(edition, viewer_id(), note, twin);
end $$;

create function decide_suggestion(suggestion uuid, verdict text, seen_version int, note text)
returns void language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target editions;
  item suggestions;
begin
  perform require_moderator();
  select * into target from editions
  where id = (select target_id from suggestions where id = suggestion) for update;
  select * into item from suggestions where id = suggestion for update;
  perform private.require_open(item.author_id, item.status, item.version + target.version, seen_version);
  perform private.decide(
    target, suggestion, verdict, note,
    case verdict when 'approved' then item.proposed_changes else '{}' end
  );
  update suggestions
  set status = verdict, reviewer_id = viewer_id(), review_note = note, version = version + 1
  where id = suggestion;
end $$;

-- Undoes a decision, and returns its item to the queue.
create function take_back(decision uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target editions;
  made decisions;
  creator uuid;
begin
  perform require_moderator();
  select * into target from editions
  where id = (select edition_id from decisions where id = decision) for update;
  select * into made from decisions where id = decision;
  creator := case when made.suggestion_id is null
    then (select created_by from edition_submissions where edition_id = target.id)
    else (select author_id from suggestions where id = made.suggestion_id) end;

  if made.id is null then
    perform refuse(404, 'not_found', 'That decision was not found.');
  elsif creator = viewer_id() then
    perform refuse(403, 'own_item', 'You submitted this, so another moderator is needed.');
  elsif made.taken_back_at is not null then
    perform refuse(409, 'already_decided', 'This has already been taken back.');
  elsif private.values_of(target, made.after) <> made.after
    or (made.suggestion_id is not null and target.status <> 'approved')
    or exists (
      select from decisions later
      where edition_id = target.id and edition_version > made.edition_version and taken_back_at is null
        and (made.suggestion_id is null or later.after ?| array(select jsonb_object_keys(made.after)))
    )
  then
    perform refuse(409, 'changed', 'This has been changed again since, so it can’t be taken back.');
  elsif made.suggestion_id is null and exists (
    select from copies where edition_id = target.id and owner_id is distinct from creator
  ) then
    perform refuse(409, 'in_use', 'Other collectors own this edition now. Suggest a fix instead.');
  end if;

  if made.before <> '{}' then
    perform private.apply_changes(target.id, made.before);
  end if;
  update decisions set taken_back_at = now(), taken_back_by = viewer_id() where id = decision;
  if made.suggestion_id is not null then
    update suggestions
    set status = 'pending', reviewer_id = null, review_note = null, version = version + 1
    where id = made.suggestion_id;
    return;
  end if;

  -- The edition is hidden again, so nothing of other people's may point at it.
  perform private.set_verdict(target.id, null, null, null);
  update suggestions
  set status = 'rejected', review_note = 'The edition went back to review.', version = version + 1
  where target_id = target.id and status = 'pending';
  with cleared as (
    update edition_submissions set duplicate_of = null where duplicate_of = target.id returning edition_id
  )
  update editions set version = version where id in (select edition_id from cleared);
end $$;

create function queue_counts() returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  perform require_moderator();
  return json_build_object(
    'editions', (select count(*) from editions where status = 'pending'),
    'suggestions', (select count(*) from suggestions where status = 'pending')
  );
end $$;

-- The first waiting item after this one that is not the viewer's own.
create function next_in_queue(queue text, item uuid) returns uuid language sql stable
return case queue
  when 'editions' then (
    select id from editions
    where status = 'pending' and not submitted_by_viewer(id)
      and (created_at, id) > ((select created_at from editions where id = item), item)
    order by created_at, id limit 1
  )
  else (
    select id from suggestions
    where status = 'pending' and author_id is distinct from viewer_id()
      and (created_at, id) > ((select created_at from suggestions where id = item), item)
    order by created_at, id limit 1
  )
end;

create function contributor_record(contributor uuid) returns json language sql stable
return (
  select json_build_object(
    'approved', count(*) filter (where status = 'approved'),
    'rejected', count(*) filter (where status = 'rejected')
  )
  from (
    select (select status from editions where id = edition_id) from edition_submissions
    where created_by = contributor
    union all select status from suggestions where author_id = contributor
  ) items
);

grant select on decisions, decision_documents to vhs_app;
grant execute on function
  require_moderator, decide_edition, decide_suggestion, take_back, queue_counts, next_in_queue,
  contributor_record
to vhs_app;
