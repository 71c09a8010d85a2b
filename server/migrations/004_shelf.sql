-- The tapes that collectors own, and how a device keeps its copy of a shelf up to date.

create table copies (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default viewer_id() references users on delete cascade,
  movie_id uuid not null references movies,
  -- Null until the edition is identified.
  edition_id uuid,
  grade_box smallint check (grade_box between 1 and 10),
  grade_sleeve smallint check (grade_sleeve between 1 and 10),
  grade_label smallint check (grade_label between 1 and 10),
  grade_seal smallint check (grade_seal between 1 and 10),
  grade_playback smallint check (grade_playback between 1 and 10),
  overall_grade numeric(3, 1) generated always as (
    (
      coalesce(grade_box, 0) + coalesce(grade_sleeve, 0) + coalesce(grade_label, 0)
      + coalesce(grade_seal, 0) + coalesce(grade_playback, 0)
    )::numeric
    / nullif(num_nonnulls(grade_box, grade_sleeve, grade_label, grade_seal, grade_playback), 0)
  ) stored,
  -- The import that brought it, if one did.
  import_id uuid,
  created_at timestamptz(3) not null default now(),
  -- The owner's last edit. A moderator's change to its edition is not one.
  updated_at timestamptz(3) not null default now(),
  changed_xid xid8 not null default pg_current_xact_id(),
  -- An edition that moves to another movie takes its copies along.
  foreign key (movie_id, edition_id) references editions (movie_id, id) on update cascade
);
create index on copies (owner_id, created_at, id);
create index on copies (owner_id, changed_xid);
create index on copies (movie_id, owner_id);
create index on copies (edition_id, owner_id) where edition_id is not null;
create index on copies (import_id) where import_id is not null;

alter table copies enable row level security;

-- What only the owner sees, even among friends. A copy with none of it may have no row.
create table copy_details (
  copy_id uuid primary key references copies on delete cascade,
  owner_id uuid not null default viewer_id(),
  found_where text check (length(found_where) <= 200),
  found_on date,
  price_paid numeric(10, 2) check (price_paid >= 0),
  notes text check (length(notes) <= 5000),
  -- The barcode and other edition fields that a copy with no edition came with.
  edition_hint jsonb check (jsonb_typeof(edition_hint) = 'object')
);
alter table copy_details enable row level security;

-- Transaction ids mean nothing in another database. Backups leave this table out, so that a restore
-- makes every device fetch its shelf again.
create table private.instance (id uuid primary key default gen_random_uuid());
alter table private.instance enable row level security;
insert into private.instance default values;

create table deleted_copies (
  owner_id uuid not null references users on delete cascade,
  copy_id uuid not null,
  deleted_at timestamptz(3) not null default now(),
  changed_xid xid8 not null default pg_current_xact_id(),
  primary key (owner_id, copy_id)
);
alter table deleted_copies enable row level security;
