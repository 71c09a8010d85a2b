-- A title stays in the catalog once it has joined, and until then only its creator builds on it.

alter table movies add column has_joined_catalog boolean not null default false;
update movies set has_joined_catalog = true
where tmdb_id is null and (
  approved_edition_count > 0
  or id in (select former_movie_id from decisions where verdict = 'approved')
  or id in (select (after ->> 'movie_id')::uuid from decisions where verdict = 'approved')
  or id in (
    select movie_id from editions e join decisions d on d.edition_id = e.id where d.verdict = 'approved'
  )
);
alter table movies drop column is_public;
alter table movies add column is_public boolean not null
  generated always as (tmdb_id is not null or has_joined_catalog) stored;

-- Whoever has built on somebody else's private title gets one of their own, with the same words.
create temporary table borrowed on commit drop as
select gen_random_uuid() as new_id, movie_id as old_id, user_id
from (
  select movie_id, owner_id from copies where edition_id is null
  union select movie_id, user_id from reviews
  union select movie_id, created_by from editions join edition_submissions on edition_id = id
  union select movie_id, owner_id from import_rows
  union select pending_movie_id, author_id from suggestions
) as uses (movie_id, user_id)
join movies on id = movie_id
where not is_public and user_id is not null and user_id is distinct from created_by;

insert into movies (id, title, release_year, created_by)
select new_id, title, release_year, user_id from borrowed join movies on id = old_id;
insert into private.title_keys (movie_id, key, whole)
select new_id, key, whole from borrowed join private.title_keys on movie_id = old_id;

update editions e set movie_id = new_id, changed_xid = pg_current_xact_id()
from borrowed join edition_submissions s on s.created_by = user_id
where s.edition_id = e.id and e.movie_id = old_id;
update copies set movie_id = new_id, changed_xid = pg_current_xact_id()
from borrowed where movie_id = old_id and owner_id = user_id and edition_id is null;
update reviews r set movie_id = new_id from borrowed b where movie_id = old_id and r.user_id = b.user_id;
update import_rows set movie_id = new_id from borrowed where movie_id = old_id and owner_id = user_id;
update suggestions set proposed_changes = jsonb_build_object('movie_id', new_id)
from borrowed where pending_movie_id = old_id and author_id = user_id;
set constraints all immediate;

-- What an edition's creator withdraws goes whole.
alter table decisions drop constraint decisions_edition_id_fkey,
  add foreign key (edition_id) references editions on delete cascade;
alter table suggestions drop constraint suggestions_target_id_fkey,
  add foreign key (target_id) references editions on delete cascade;
alter table import_rows drop constraint import_rows_edition_id_fkey,
  add foreign key (edition_id) references editions on delete set null;

alter table suggestions
  -- The whole edition as it was when the suggestion was made.
  add column edition_then jsonb not null default '{}',
  -- Unlike pending_movie_id, it outlasts a decision, and a deleted title.
  add column suggested_movie_id uuid generated always as ((proposed_changes ->> 'movie_id')::uuid) stored;
create index on suggestions (suggested_movie_id) where suggested_movie_id is not null;

-- Later decisions say what each field was before them. Of two, the earlier counts.
update suggestions s set edition_then = (
  select to_jsonb(e) - '{id, status, version, created_at, changed_xid, catalog_key}'::text[]
  from editions e where e.id = target_id
) || (
  select coalesce(jsonb_object_agg(key, value order by d.edition_version desc), '{}')
  from decisions d, jsonb_each(d.before - 'status')
  where d.edition_id = s.target_id and d.created_at > s.created_at and d.taken_back_at is null
) || base_values;

-- More of what sets editions apart, lists of barcodes, and repairs.

alter table editions
  add column video_standard text not null default 'unknown'
    check (video_standard in ('ntsc', 'pal', 'secam', 'unknown')),
  add column tape_count smallint not null default 1 check (tape_count between 1 and 99),
  add column also_contains text check (length(also_contains) <= 5000),
  -- A merged edition keeps its row, so that its id and its barcode lead to the one that was kept.
  add column merged_into uuid references editions,
  drop constraint editions_status_check,
  add check (status in ('pending', 'approved', 'rejected', 'merged', 'retired')),
  add constraint merged_somewhere check ((status = 'merged') = (merged_into is not null)),
  drop column catalog_key;

alter table editions
  add column number_key text collate "C" generated always as (nullif(match_key(catalog_number), '')) stored,
  -- The words that find it, without accents or apostrophes. A very long one is cut.
  add column search_words tsvector generated always as (array_to_tsvector(array_remove(regexp_split_to_array(
    regexp_replace(regexp_replace(lower(normalize(
      distributor || ' ' || match_key(distributor) || ' ' || coalesce(also_contains, '') || coalesce(
        ' ' || catalog_number || ' ' || match_key(catalog_number) || ' ' || regexp_replace(catalog_number, '\D', '', 'g'), ''
      ), nfkd
    )), '[\u0300-\u036f''\u2019]', '', 'g'), '(\S{100})\S+', '\1', 'g'),
    '[\s!-/:-@\[-`{-~\u2010-\u201f]+'
  ), ''))) stored;
create index on editions (number_key) where number_key is not null;
create index on editions (merged_into) where merged_into is not null;
create index on editions using gin (search_words) with (fastupdate = off);
-- The company's part of a UPC: its first six digits.
create index on editions (left(lpad(barcode, 14, '0'), 8)) where length(barcode) > 10;

alter table movies add column merged_into uuid references movies;
create index on movies (merged_into) where merged_into is not null;
create index on movies (cached_at, id) where tmdb_id is null and is_public;

-- Of two reviews by one collector of films that were merged, one stays behind and points to the other.
alter table reviews
  add column folded_into uuid references reviews on delete cascade,
  -- The other has its text too, so it no longer shows.
  add column is_appended boolean not null default false;
create index on reviews (folded_into) where folded_into is not null;

alter table suggestions drop constraint suggestions_target_type_check, add check (
  target_type in ('edition', 'movie_link', 'edition_merge', 'edition_retire', 'movie_merge', 'movie_rename')
);

alter table decisions
  alter edition_id drop not null,
  alter edition_version drop not null,
  add column action text not null default 'edition';
update decisions set action = 'suggestion' where suggestion_id is not null;

-- Each row that a repair moved, for taking that back. Moderators cannot read it: it names private copies.
create table private.repair_moves (
  decision_id uuid not null references decisions on delete cascade,
  row_id uuid not null,
  owner_id uuid references users on delete cascade
);
create index on private.repair_moves (decision_id);
create index on private.repair_moves (owner_id);
alter table private.repair_moves enable row level security;

-- What an operator's lists call each barcode. These are hints, never editions.
create table barcode_hints (
  barcode text collate "C" not null,
  -- A hash of the hint, so that loading it again adds nothing.
  fingerprint uuid not null,
  hint jsonb not null,
  primary key (barcode, fingerprint)
);
alter table barcode_hints enable row level security;
