-- A suspended account adds and changes nothing that others could see. It may still delete.

create function private.refuse_suspended() returns trigger language plpgsql as $$
declare
  note text := (select suspension_note from users where id = viewer_id());
begin
  if note is not null then
    perform refuse(403, 'suspended', 'Your account is suspended, so you cannot add or edit this. The reason: ' || note);
  end if;
  return new;
end $$;

-- Any table that is not named here refuses both inserts and updates. `app.tables` lists the server's own.
do $$
declare
  written record;
begin
  for written in
    select name, coalesce(refused, 'insert or update') as refused from unnest(current_setting('app.tables')::text[]) name left join (values
      -- Deleting a copy, ending a friendship or discarding an import updates these.
      ('top_ten_entries', 'insert'), ('friendships', 'insert'), ('imports', 'insert'), ('import_rows', 'insert'),
      ('reports', 'insert'), ('decisions', 'insert'),
      -- They may still change their privacy, and block.
      ('users', 'update of username'), ('blocks', ''),
      -- These follow from what is allowed.
      ('changes', ''), ('copy_changes', ''), ('deleted_copies', ''), ('feed_events', ''), ('edition_submissions', 'insert'),
      -- Opening a film of TMDB's writes a row, so this has a trigger of its own.
      ('movies', '')
    ) as partly (short_name, refused) on name = 'public.' || short_name
    where name like 'public.%'
  loop
    continue when written.refused = '';
    execute format('create trigger refuse_suspended before %s on %s execute function private.refuse_suspended()', written.refused, written.name);
  end loop;
end $$;
create trigger refuse_suspended before insert or update on movies for each row
when (new.tmdb_id is null) execute function private.refuse_suspended();
