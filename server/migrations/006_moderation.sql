-- Review of new editions and corrections. Every change to an edition goes through a function here,
-- which locks the edition's row first, so that the first of two decisions wins.

-- Text without its letter case, spacing and punctuation.
create function match_key(value text) returns text language sql immutable
return lower(regexp_replace(value, '[\s!-/:-@\[-`{-~\u00a0\u00b7\u2010-\u201f]', '', 'g'));
grant execute on function match_key to vhs_app;

alter table editions add column catalog_key text collate "C"
  generated always as (match_key(distributor) || '/' || nullif(match_key(catalog_number), '')) stored;
create index on editions (catalog_key) where catalog_key is not null;
create index on editions ((match_key(studio) collate "C")) where status = 'approved';
create index on editions ((match_key(distributor) collate "C")) where status = 'approved';
create index on editions (created_at, id) where status = 'pending';

create function private.edition_fields() returns text[] language sql immutable
return array[
  'studio', 'distributor', 'release_year', 'catalog_number', 'barcode', 'case_type', 'big_box',
  'market', 'hifi_stereo', 'screener', 'variant_label', 'extra_notes'
];

create function private.require_only(changes jsonb, allowed text[]) returns void language plpgsql as $$
begin
  if jsonb_typeof(changes) is distinct from 'object' or changes - allowed <> '{}' then
    perform refuse(400, 'invalid', 'That changes a field that cannot be changed here.');
  end if;
end $$;

create function private.apply_changes(edition uuid, changes jsonb) returns void language sql
begin atomic
  update editions e set (
    movie_id, studio, distributor, release_year, catalog_number, barcode, case_type, big_box, market,
    hifi_stereo, screener, variant_label, extra_notes, status
  ) = (
    select movie_id, studio, distributor, release_year, catalog_number, barcode, case_type, big_box,
      market, hifi_stereo, screener, variant_label, extra_notes, status
    from jsonb_populate_record(e, changes)
  )
  where e.id = edition;
end;

-- The edition's present values of the fields that `changes` names.
create function private.values_of(edition editions, changes jsonb) returns jsonb language sql stable
return (
  select coalesce(jsonb_object_agg(key, value), '{}') from jsonb_each(to_jsonb(edition))
  where changes ? key
);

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

-- The creator edits a pending edition, or corrects a rejected one, which sends it again.
create function edit_edition(edition uuid, changes jsonb) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if not submitted_by_viewer(edition) then
    perform refuse(403, 'forbidden', 'Only its creator can edit an edition. Suggest a fix instead.');
  end if;
  if (select status from editions where id = edition for update) = 'approved' then
    perform refuse(409, 'already_decided', 'This edition has been approved. Suggest a fix instead.');
  end if;
  perform private.require_only(changes, private.edition_fields());
  perform private.apply_changes(edition, changes || '{"status": "pending"}');
  perform private.set_verdict(edition, null, null, null);
end $$;

-- Suggestions ------------------------------------------------------------------------------------

create table suggestions (
  id uuid primary key default gen_random_uuid(),
  target_type text not null check (target_type in ('edition', 'movie_link')),
  target_id uuid not null references editions,
  proposed_changes jsonb not null,
  -- What those fields were when it was made.
  base_values jsonb not null,
  reason text not null check (length(trim(reason)) between 10 and 500),
  author_id uuid default viewer_id() references users on delete set null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reviewer_id uuid references users on delete set null,
  review_note text,
  version int not null default 1,
  created_at timestamptz(3) not null default now(),
  pending_movie_id uuid references movies generated always as (
    case when status = 'pending' then (proposed_changes ->> 'movie_id')::uuid end
  ) stored
);
create index on suggestions (created_at, id) where status = 'pending';
create index on suggestions (author_id, created_at, id);
create index on suggestions (target_id);
create index on suggestions (reviewer_id) where reviewer_id is not null;
create index on suggestions (pending_movie_id) where pending_movie_id is not null;
alter table suggestions enable row level security;
create policy author_or_moderator_read on suggestions for select using (
  author_id = (select viewer_id()) or (select viewer_is_moderator())
);
create policy suggest on suggestions for insert with check (
  author_id = (select viewer_id())
  and (target_type = 'edition' or can_see_movie((proposed_changes ->> 'movie_id')::uuid))
);
grant select, insert (id, target_type, target_id, proposed_changes, reason) on suggestions to vhs_app;

create function private.check_suggestion() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  target editions;
begin
  if exists (select from suggestions where id = new.id) then
    return null;
  end if;
  select * into target from editions where id = new.target_id and status = 'approved' for no key update;
  if not found then
    perform refuse(404, 'not_found', 'That edition is not in the catalog.');
  end if;
  perform private.require_only(
    new.proposed_changes,
    case new.target_type when 'movie_link' then '{movie_id}' else private.edition_fields() end
  );
  new.proposed_changes := private.without_unchanged(target, new.proposed_changes);
  new.base_values := private.values_of(target, new.proposed_changes);
  if new.proposed_changes = '{}' then
    perform refuse(400, 'invalid', 'Change at least one field.', 'proposed_changes');
  end if;
  -- A trial that is rolled back, so that an edition's own constraints are the rules.
  if new.target_type = 'edition' then
    begin
      perform private.apply_changes(new.target_id, new.proposed_changes);
      raise no_data_found;
    exception when no_data_found then null;
    end;
  end if;
  return new;
end $$;
create trigger check_suggestion before insert on suggestions for each row
execute function private.check_suggestion();

-- Shows a movie by its document, where changes hold its id. Null for one that the viewer can't see.
create function with_movie_named(changes jsonb) returns jsonb language sql stable
return case when changes ? 'movie_id' then jsonb_build_object(
  'movie_id', changes -> 'movie_id',
  'movie', (select document from movie_documents where id = (changes ->> 'movie_id')::uuid)
) else changes end;

-- Its version includes the edition's, so a decision also fails if the target has just changed.
create view suggestion_documents with (security_invoker) as
select s.id, s.status, s.author_id, s.created_at, to_json(document) as document
from suggestions s, lateral (
  select s.id, s.target_type, s.target_id, s.proposed_changes, s.reason, s.status, s.review_note,
    with_movie_named(s.base_values) as before, with_movie_named(s.proposed_changes) as after,
    s.version + coalesce((select version from editions where id = s.target_id), 0) as version,
    iso(s.created_at) as created_at,
    (select document from user_documents where id = s.author_id) as author,
    (select with_movie from edition_documents where id = s.target_id) as edition
) document;

-- Decisions --------------------------------------------------------------------------------------

create table decisions (
  id uuid primary key default gen_random_uuid(),
  edition_id uuid not null references editions,
  -- Null for a decision on the edition itself.
  suggestion_id uuid references suggestions,
  verdict text not null check (verdict in ('approved', 'rejected')),
  moderator_id uuid references users on delete set null,
  note text check (length(note) <= 500),
  before jsonb not null,
  after jsonb not null,
  -- The edition's version afterwards, which puts its decisions in order.
  edition_version int not null,
  created_at timestamptz(3) not null default now(),
  taken_back_at timestamptz(3),
  taken_back_by uuid references users on delete set null,
  -- Taking back a move needs the movie that the edition came from.
  former_movie_id uuid references movies generated always as ((before ->> 'movie_id')::uuid) stored
);
create index on decisions (created_at, id);
create index on decisions (edition_id);
create index on decisions (moderator_id);
create index on decisions (taken_back_by) where taken_back_by is not null;
create index on decisions (former_movie_id) where former_movie_id is not null;
alter table decisions enable row level security;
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
  perform private.require_only(tidied, '{studio, distributor, catalog_number, variant_label, extra_notes}');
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
create index on edition_submissions (duplicate_of) where duplicate_of is not null;

-- Reading ----------------------------------------------------------------------------------------

-- Open suggestions and approved changes of a public edition, without who made them.
create function edition_activity(edition uuid)
returns table (id uuid, is_pending boolean, before jsonb, after jsonb, reason text, created_at timestamptz)
language sql stable security definer set search_path = public, pg_temp as $$
  select s.id, s.status = 'pending', coalesce(d.before, s.base_values), s.proposed_changes, s.reason,
    coalesce(d.created_at, s.created_at)
  from suggestions s
  left join decisions d on d.edition_id = edition and d.suggestion_id = s.id and d.taken_back_at is null
  where s.target_id = edition and s.status <> 'rejected' and viewer_id() is not null
    and exists (select from editions where id = edition and status = 'approved')
$$;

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

-- Up to eight approved studios or distributors that start with the text: one index probe for each.
create function company_names(field text, typed text) returns text[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  start text := match_key(typed);
  after_key text := '';
  name text;
  names text[] := '{}';
begin
  while field in ('studio', 'distributor') and viewer_id() is not null and cardinality(names) < 8 loop
    execute format(
      $query$ select %1$I from editions where status = 'approved'
        and %2$s >= $1 and %2$s > $2 order by %2$s limit 1 $query$,
      field, format('(match_key(%I) collate "C")', field)
    ) into name using start, after_key;
    after_key := match_key(name);
    exit when name is null or not starts_with(after_key, start);
    names := names || name;
  end loop;
  return names;
end $$;

grant select on suggestion_documents, decisions, decision_documents to vhs_app;
grant execute on function
  edit_edition, with_movie_named, require_moderator, decide_edition,
  decide_suggestion, take_back, edition_activity, queue_counts, next_in_queue, contributor_record,
  company_names
to vhs_app;
