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
