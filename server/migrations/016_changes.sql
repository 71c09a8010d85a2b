-- The record of changes to copies, and deleted copies that can be restored.

-- A copy's barcode is in its own column alone.
with moved as (
  update copy_details set edition_hint = nullif(edition_hint - 'barcode', '{}')
  where edition_hint ? 'barcode' returning copy_id
)
update copies set changed_xid = pg_current_xact_id() where id in (select copy_id from moved);
set constraints all immediate;

-- Own details that the copy's edition says too. They are set aside until it leaves that edition.
alter table copy_details add column confirmed_details jsonb check (jsonb_typeof(confirmed_details) = 'object');

-- An edition that moves no longer drags its copies along unrecorded. The writer moves them.
alter table copies drop constraint copies_movie_id_edition_id_fkey,
  add constraint copy_on_edition foreign key (movie_id, edition_id) references editions (movie_id, id) deferrable;

create table changes (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  kind text not null,
  import_id uuid references imports on delete set null,
  -- How many copies it covers, and the room that their rows take.
  count int not null,
  bytes int not null,
  -- An undo, unless what it undid was one too.
  takes_back boolean not null default false,
  -- How far its own undo has come, in the order of the copies' ids, and what that has done.
  undone_through uuid,
  restored int not null default 0,
  removed int not null default 0,
  kept int not null default 0,
  undone_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on changes (owner_id, created_at, id);
create index on changes (import_id) where import_id is not null;
alter table changes enable row level security;

-- The fields that one change gave one copy. `before` is null if it added the copy, and `after` if it
-- deleted it. A trigger stands in for a foreign key, whose checks would slow a large change by a third.
create table copy_changes (
  change_id uuid not null,
  copy_id uuid not null,
  before jsonb,
  after jsonb,
  primary key (change_id, copy_id)
);
create index on copy_changes (copy_id);
create index on copy_changes (((before ->> 'movie_id')::uuid)) where before ->> 'movie_id' is not null;
create index on copy_changes (((before ->> 'edition_id')::uuid)) where before ->> 'edition_id' is not null;
alter table copy_changes enable row level security;

-- `contents` is the whole copy for as long as it can be restored. The row itself lasts longer, for syncing.
alter table deleted_copies add column contents jsonb;
create unique index on deleted_copies (copy_id) where contents is not null;
create index on deleted_copies (owner_id, deleted_at, copy_id) where contents is not null;
create index on deleted_copies (((contents ->> 'movie_id')::uuid)) where contents ->> 'movie_id' is not null;
create index on deleted_copies (((contents ->> 'edition_id')::uuid)) where contents ->> 'edition_id' is not null;

-- The words of a title or an edition that has gone, while a deleted copy or the record still names it.
create table private.remains (
  id uuid not null,
  -- Null if the words were public.
  owner_id uuid references users on delete cascade,
  -- An edition's film, or the film that a title was matched to.
  movie_id uuid,
  words jsonb not null,
  created_at timestamptz(3) not null default now(),
  unique nulls not distinct (id, owner_id)
);
create index on private.remains (owner_id);
alter table private.remains enable row level security;

-- A moved copy's own details before and after the repair, so that taking it back needs no other record.
alter table private.repair_moves add column before jsonb, add column after jsonb;
create index on private.repair_moves (row_id);

alter table private.usage add column record_bytes bigint not null default 0;

-- Changes that a commit did not make, because their copies had been edited since the preview.
alter table imports add column kept_count int not null default 0;

-- Earlier imports become changes. They kept no values that they wrote, but a copy still holds those
-- unless its time of editing has moved on.

create temporary table held on commit drop as
select c.id, c.updated_at,
  to_jsonb(c) || coalesce(to_jsonb(d), '{"tags": []}') || jsonb_build_object('price_paid', d.price_paid::text) as state
from copies c left join copy_details d on d.copy_id = c.id
where c.id in (select copy_id from import_updates union select copy_id from import_rows);

create temporary table updates on commit drop as
select import_id, copy_id, edited_before, edited_after, before || case when before ->> 'price_paid' is not null
    then jsonb_build_object('price_paid', before ->> 'price_paid') else '{}' end
  || case when before -> 'edition_hint' ? 'barcode'
    then jsonb_build_object('edition_hint', nullif((before -> 'edition_hint') - 'barcode', '{}')) else '{}' end as before,
  edited_after = coalesce(lead(edited_before) over by_time, updated_at) as is_followed_directly
from import_updates join held on id = copy_id
window by_time as (partition by copy_id order by edited_after);
create index on updates (copy_id);

insert into copy_changes
select import_id, copy_id,
  (select coalesce(jsonb_object_agg(key, (written || before) -> key), '{}') from unnest(keys) key),
  (select coalesce(jsonb_object_agg(key, written -> key), '{}') from unnest(keys) key where is_known)
from updates u join held on id = copy_id,
  lateral (
    select state || coalesce(jsonb_object_agg(key, value order by later.edited_after desc), '{}') as written
    from updates later, jsonb_each(later.before) where later.copy_id = u.copy_id and later.edited_after > u.edited_after
  ) rolled_back,
  lateral (
    select bool_and(is_followed_directly) as is_known from updates later
    where later.copy_id = u.copy_id and later.edited_after >= u.edited_after
  ) chain,
  lateral (
    select array(select jsonb_object_keys(before)) || case when before ?| '{movie_id, edition_id, edition_hint}'
      then '{movie_id, edition_id, edition_hint, confirmed_details}'::text[] end as keys
  ) named;

-- A copy that has been edited since gets a row with nothing to put back, so that an undo keeps it.
insert into copy_changes
select import_id, c.id, case when not coalesce(
    (select min(edited_before) <= imported_at and bool_and(is_followed_directly) from updates where copy_id = c.id),
    updated_at <= imported_at
  ) then '{}'::jsonb end, '{}'
from copies c join imports i on i.id = import_id
where (imported_at >= staging_since) is not true
on conflict do nothing;

insert into changes (id, owner_id, kind, import_id, count, bytes, created_at)
select id, owner_id, 'import', id, count(*), sum(100 + coalesce(pg_column_size(before), 0) + pg_column_size(after)), committed_at
from imports join copy_changes on change_id = id group by id;

drop table import_updates;

-- A waiting row's barcode is stored once too, and an update says what its copy held at the preview.
update import_rows set reading = jsonb_set(
  reading, '{copy,edition_hint}', coalesce(nullif((reading #> '{copy,edition_hint}') - 'barcode', '{}'), 'null')
)
where reading #> '{copy,edition_hint}' ? 'barcode';

update import_rows r set reading = reading || jsonb_build_object(
  'seen', case when held.updated_at <= i.created_at then held.state else '{}' end,
  'copy', case when (reading -> 'moves')::boolean or reading -> 'copy' ? 'edition_hint'
    then jsonb_build_object('edition_hint', held.state -> 'edition_hint') else '{}' end || (reading -> 'copy')
)
from held, imports i where held.id = copy_id and i.id = import_id and row_group = 'update';
