-- Moderators' decisions. Each locks the edition's row first, so that the first of two wins.

-- A dismissed report's words could tell the moderator whom it was about who sent it.
create policy moderator_read on decisions for select using (
  (select viewer_is_moderator()) and (action = 'report_dismiss' and person_id = (select viewer_id())) is not true
);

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
) returns uuid language plpgsql as $$
declare
  decision uuid;
begin
  if verdict = 'rejected' and coalesce(note, '') !~ '\S' then
    perform refuse(400, 'invalid', 'Say why, so that the contributor can put it right.', 'note');
  end if;
  if suggestion is null then
    perform private.apply_changes(edition.id, changes);
  elsif changes <> '{}' then
    perform private.correct_edition('correct', edition, changes, (select author_id from suggestions where id = suggestion));
  end if;
  insert into decisions (edition_id, suggestion_id, verdict, moderator_id, note, before, after, edition_version, action)
  select id, suggestion, verdict, viewer_id(), note, private.values_of(edition, changes), changes, version,
    case when suggestion is null then 'edition' else 'suggestion' end
  from editions where id = edition.id
  returning id into decision;
  return decision;
end $$;

create function decide_edition(
  edition uuid, verdict text, seen_version int, note text, tidied jsonb, twin uuid
) returns uuid language plpgsql security definer set search_path = public, pg_temp as $$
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
  if twin is not null and not exists (select from editions where id = twin and status = 'approved') then
    perform refuse(400, 'invalid', 'It can only be a duplicate of an approved edition.', 'duplicate_of');
  end if;
  perform private.set_verdict(edition, viewer_id(), note, twin);
  return private.decide(target, null, verdict, note, tidied || jsonb_build_object('status', verdict));
end $$;

create function decide_suggestion(suggestion uuid, verdict text, seen_version int, note text)
returns uuid language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target editions;
  item suggestions;
begin
  perform require_moderator();
  perform private.lock_all_shelves() where verdict = 'approved';
  select * into target from editions
  where id = (select target_id from suggestions where id = suggestion) for update;
  select * into item from suggestions where id = suggestion for update;
  perform private.require_open(item.author_id, item.status, item.version + target.version, seen_version);
  update suggestions
  set status = verdict, reviewer_id = viewer_id(), review_note = note, version = version + 1
  where id = suggestion;
  if verdict = 'approved' and private.is_repair(item.target_type) then
    return private.repair(
      item.target_type, target.id, (item.base_values ->> 'movie_id')::uuid, item.proposed_changes, note, suggestion
    );
  end if;
  return private.decide(
    target, suggestion, verdict, note,
    case verdict when 'approved' then item.proposed_changes else '{}' end
  );
end $$;

-- What suspended collectors sent stays out of the queues.
create function withheld_item_ids() returns setof uuid language plpgsql stable rows 5 as $$
declare
  suspended uuid[] := array(select id from users where suspension_note is not null);
begin
  return query select edition_id from edition_submissions where created_by = any (suspended)
    union all select id from suggestions where author_id = any (suspended);
end $$;

create function queue_counts() returns json
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  perform require_moderator();
  return json_build_object(
    'editions', (select count(*) from editions where status = 'pending' and id not in (select withheld_item_ids())),
    'suggestions', (select count(*) from suggestions where status = 'pending' and id not in (select withheld_item_ids())),
    'reports', (select count(*) from private.open_reports)
  );
end $$;

-- The first waiting item after this one that is not the viewer's own.
create function next_in_queue(queue text, item uuid) returns uuid language sql stable
return case queue
  when 'editions' then (
    select id from editions
    where status = 'pending' and not submitted_by_viewer(id) and id not in (select withheld_item_ids())
      and (created_at, id) > ((select created_at from editions where id = item), item)
    order by created_at, id limit 1
  )
  else (
    select id from suggestions
    where status = 'pending' and author_id is distinct from viewer_id() and id not in (select withheld_item_ids())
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

create function issue_invitation(hash text) returns text
language sql security definer set search_path = public, pg_temp as $$
  select require_moderator();
  select private.issue_invitation(hash);
$$;

grant select on decisions to vhs_app;
grant execute on function
  require_moderator, decide_edition, decide_suggestion, queue_counts, next_in_queue,
  contributor_record, withheld_item_ids, issue_invitation
to vhs_app;
