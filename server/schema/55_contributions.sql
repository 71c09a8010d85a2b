-- What collectors give to the catalog. Every change to an edition goes through a function that
-- locks its row first.

create function private.edition_fields() returns text[] language sql immutable
return '{ {{edition_fields}} }'::text[];

create function private.require_only(changes jsonb, allowed text[]) returns void language plpgsql as $$
begin
  if jsonb_typeof(changes) is distinct from 'object' or changes - allowed <> '{}' then
    perform refuse(400, 'invalid', 'That changes a field that cannot be changed here.');
  end if;
end $$;

create function private.apply_changes(edition uuid, changes jsonb) returns void language sql
begin atomic
  update editions e set (status, {{edition_fields}}) = (
    select status, {{edition_fields}} from jsonb_populate_record(e, changes)
  )
  where e.id = edition;
end;

-- Changes what an edition says, or its film, and has its copies follow.
create function private.correct_edition(kind text, edition editions, changes jsonb, author uuid) returns void
language plpgsql as $$
declare
  differing jsonb := private.without_unchanged(edition, changes);
begin
  if differing ? 'movie_id' then
    perform private.move_to_film(kind, (changes ->> 'movie_id')::uuid, array[edition.id], '{}');
  end if;
  perform private.follow_correction(kind, edition.id, differing - 'movie_id', author);
  perform private.apply_changes(edition.id, changes);
end $$;

-- The edition's present values of the fields that `changes` names.
create function private.values_of(edition editions, changes jsonb) returns jsonb language sql stable
return (
  select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(to_jsonb(edition))
  where changes ? key
);

create function private.details_of(edition editions) returns jsonb language sql stable
return (select to_jsonb(details) from (select {{edition_fields}} from (select (edition).*) e) details);

create function private.without_unchanged(edition editions, changes jsonb) returns jsonb
language sql stable
return (
  select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(changes)
  where value is distinct from to_jsonb(edition) -> key
);

create function private.set_verdict(edition uuid, moderator uuid, note text, twin uuid) returns void
language sql
begin atomic
  update edition_submissions set reviewed_by = moderator, review_note = note, duplicate_of = twin
  where edition_id = edition;
end;

create function private.lock_own_submission(edition uuid) returns editions language plpgsql as $$
declare
  target editions;
begin
  if not submitted_by_viewer(edition) then
    perform refuse(403, 'forbidden', 'Only its creator can change an edition. Suggest a fix instead.');
  end if;
  perform lock_shelf();
  select * into target from editions where id = edition for update;
  if target.status not in ('pending', 'rejected') then
    perform refuse(409, 'already_decided', 'This edition has been approved. Suggest a fix instead.');
  end if;
  return target;
end $$;

-- The creator edits a pending edition, or corrects a rejected one, which sends it again. A new
-- `movie_id` takes their copies along.
create function edit_edition(edition uuid, changes jsonb, seen_version int) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target editions := private.lock_own_submission(edition);
begin
  if target.status = 'rejected' and target.version <> seen_version then
    perform refuse(409, 'changed', 'A moderator has just rejected this edition. Read their note, then send it again.');
  end if;
  perform private.require_only(changes, private.edition_fields() || '{movie_id}');
  if changes ? 'movie_id' and not can_build_on((changes ->> 'movie_id')::uuid) then
    perform refuse(404, 'not_found', 'That movie was not found.');
  end if;
  perform private.correct_edition('own_edition', target, changes || '{"status": "pending"}', viewer_id());
  perform private.set_verdict(edition, null, null, null);
end $$;

-- Its copies stay, not identified, with its details for finding another.
create function withdraw_edition(edition uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target editions := private.lock_own_submission(edition);
begin
  set constraints copy_on_edition deferred;
  delete from editions where id = edition;
  perform private.leave_edition('withdraw', target);
  set constraints copy_on_edition immediate;
end $$;

create policy author_or_moderator_read on suggestions for select using (
  author_id = (select viewer_id()) or (select viewer_is_moderator())
);
create policy suggest on suggestions for insert with check (
  author_id = (select viewer_id())
);
grant select, insert (id, target_type, target_id, proposed_changes, reason) on suggestions to vhs_app;

-- The suggestion as it is stored: with only what would change, and with how the edition is now.
create function private.suggestion_to_store(item suggestions) returns suggestions language plpgsql as $$
declare
  target editions;
begin
  select * into target from editions where id = item.target_id and status = 'approved' for no key update;
  if not found then
    perform refuse(404, 'not_found', 'That edition is not in the catalog.');
  end if;
  item.edition_then := private.details_of(target) || jsonb_build_object('movie_id', target.movie_id);
  if private.is_repair(item.target_type) then
    item.base_values := jsonb_build_object('movie_id', target.movie_id);
    perform private.check_repair(item.target_type, target.id, target.movie_id, item.proposed_changes);
    return item;
  end if;
  perform private.require_only(
    item.proposed_changes,
    case item.target_type when 'movie_link' then '{movie_id}' else private.edition_fields() end
  );
  item.proposed_changes := private.without_unchanged(target, item.proposed_changes);
  item.base_values := private.values_of(target, item.proposed_changes);
  if item.proposed_changes = '{}' then
    perform refuse(400, 'invalid', 'Change at least one field.', 'proposed_changes');
  elsif item.target_type = 'movie_link' then
    if not can_build_on((item.proposed_changes ->> 'movie_id')::uuid) then
      perform refuse(404, 'not_found', 'That movie was not found.');
    end if;
  else
    -- A trial that is rolled back, so that an edition's own constraints are the rules.
    begin
      perform private.apply_changes(item.target_id, item.proposed_changes);
      raise no_data_found;
    exception when no_data_found then null;
    end;
  end if;
  return item;
end $$;

create function private.check_suggestion() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (select from suggestions where id = new.id) then
    return null;
  end if;
  return private.suggestion_to_store(new);
end $$;
create trigger check_suggestion before insert on suggestions for each row
execute function private.check_suggestion();

-- Its author changes a suggestion that is still waiting. Null leaves a part as it is.
create function amend_suggestion(suggestion uuid, changes jsonb, new_reason text) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  item suggestions;
begin
  perform from editions where id = (select target_id from suggestions where id = suggestion) for no key update;
  select * into item from suggestions where id = suggestion and author_id = viewer_id() for update;
  if not found then
    perform refuse(404, 'not_found', 'That suggestion was not found.');
  elsif item.status <> 'pending' then
    perform refuse(409, 'already_decided', 'Your first version has already been decided. See My contributions.');
  end if;
  item.proposed_changes := coalesce(changes, item.proposed_changes);
  item := private.suggestion_to_store(item);
  update suggestions set (proposed_changes, base_values, edition_then, reason, version) =
    (item.proposed_changes, item.base_values, item.edition_then, coalesce(new_reason, reason), version + 1)
  where id = suggestion;
end $$;

-- Adds a movie's or an edition's document where values hold its id. It is null if the viewer can't see that.
create function with_movie_named(changes jsonb) returns jsonb language plpgsql stable as $$
begin
  if changes ? 'movie_id' then
    return changes || jsonb_build_object(
      'movie', (select document from movie_documents where id = (changes ->> 'movie_id')::uuid)
    );
  elsif changes ? 'edition_id' then
    return changes || jsonb_build_object(
      'edition', (select with_movie from edition_documents where id = (changes ->> 'edition_id')::uuid)
    );
  end if;
  return changes;
end $$;

-- Its version includes the edition's, so a decision also fails if the target has just changed.
create view suggestion_documents with (security_invoker) as
select s.id, s.status, s.author_id, s.created_at, to_json(document) as document
from suggestions s, lateral (
  select s.id, s.target_type, s.target_id, s.proposed_changes, s.reason, s.status, s.review_note,
    with_movie_named(s.base_values) as before, with_movie_named(s.proposed_changes) as after,
    with_movie_named(s.edition_then) as edition_then,
    (select not to_jsonb(e) @> s.edition_then from editions e where id = s.target_id) is true as target_changed,
    s.version + coalesce((select version from editions where id = s.target_id), 0) as version,
    iso(s.created_at) as created_at,
    (select document from user_documents where id = s.author_id) as author,
    (select with_movie from edition_documents where id = s.target_id) as edition
) document;

-- Open suggestions and approved changes of a public edition, without who made them. A block hides none,
-- since that would name its author.
create function edition_activity(edition uuid)
returns table (id uuid, is_pending boolean, target_type text, before jsonb, after jsonb, reason text, created_at timestamptz)
language sql stable security definer set search_path = public, pg_temp as $$
  select s.id, s.status = 'pending', s.target_type, coalesce(d.before, s.base_values), s.proposed_changes, s.reason,
    coalesce(d.created_at, s.created_at)
  from suggestions s
  left join decisions d on d.edition_id = edition and d.suggestion_id = s.id and d.taken_back_at is null
  where s.target_id = edition and s.status <> 'rejected' and is_signed_in()
    and (s.status = 'pending' and s.author_id in (table private.suspended_users)) is not true
    and exists (select from editions where id = edition and status = 'approved')
$$;

grant select on suggestion_documents to vhs_app;
grant execute on function
  edit_edition, withdraw_edition, amend_suggestion, with_movie_named, edition_activity
to vhs_app;
