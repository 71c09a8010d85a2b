-- How much one account may store.

-- Refuses unless the viewer has room for that much more. Somebody who is over a limit can still
-- make any change that adds nothing.
create function private.require_room(more_copies bigint, more_bytes bigint) returns void language plpgsql as $$
declare
  used private.usage := (select u from private.usage u where user_id = viewer_id() for no key update);
begin
  if more_copies > 0 and coalesce(used.copies, 0) + more_copies > 100000 then
    perform refuse(413, 'too_many_copies', 'An account can hold 100,000 copies at most.');
  elsif more_bytes > 0 and coalesce(used.bytes, 0) + more_bytes > 200e6 then
    perform refuse(
      413, 'too_much_text', 'An account can store 200 MB of text at most. Shorten some notes, erase deleted tapes, or discard an unfinished import.'
    );
  end if;
end $$;

-- What a moderator's act adds to somebody's account is counted, but never refused.
create function private.add_usage(account uuid, more_copies bigint, more_bytes bigint, is_checked boolean default true)
returns void
language plpgsql as $$
begin
  if (more_copies, more_bytes) = (0, 0) then
    return;
  elsif is_checked and account = viewer_id() then
    perform private.require_room(more_copies, more_bytes);
  end if;
  insert into private.usage as used select id, more_copies, more_bytes from users where id = account
  on conflict (user_id) do update set copies = used.copies + more_copies, bytes = used.bytes + more_bytes;
end $$;

-- For each table: whose a row is, and what it counts as. This counts what is there, and makes the
-- triggers that keep the count.
do $outer$
declare
  counted record;
  tally text;
  whole_row text := 'octet_length(r::text)';
begin
  delete from private.usage;
  for counted in select * from (values
    ('copies', 'owner_id', 1, '0'),
    ('copy_details', 'owner_id', 0, '{{r.details_bytes}}'),
    ('wants', 'owner_id', 0, whole_row),
    ('vcrs', 'owner_id', 0, whole_row),
    ('imports', 'owner_id', 0, whole_row),
    ('import_rows', 'owner_id', 0, whole_row),
    ('reviews', 'user_id', 0, whole_row),
    ('suggestions', 'author_id', 0, whole_row),
    ('reports', 'reporter_id', 0, whole_row),
    -- A title is stored again in each of its search keys.
    ('movies', 'created_by', 0, '5 * ' || whole_row),
    -- An approved edition is the catalog's. One that is being added or withdrawn has no submission.
    ('editions', $$case when status in ('pending', 'rejected') then
      coalesce((select coalesce(created_by, r.id) from edition_submissions where edition_id = r.id), viewer_id())
    end$$, 0, whole_row)
  ) as listed (name, account, copies, bytes) loop
    tally := format(
      '%s as account, %s as copies, %s as bytes', counted.account, counted.copies,
      counted.bytes
    );
    execute format($code$
      select private.add_usage(account, sum(copies), sum(bytes)) from (select %2$s from %1$s r) rows group by account;

      create function private.count_%1$s() returns trigger
      language plpgsql security definer set search_path = public, pg_temp as $$
      begin
        if tg_op = 'INSERT' then
          perform private.add_usage(account, sum(copies), sum(bytes)) from (select %2$s from added r) rows group by account;
        elsif tg_op = 'DELETE' then
          perform private.add_usage(account, -sum(copies), -sum(bytes)) from (select %2$s from removed r) rows group by account;
        else
          -- An import that met the limit must still be able to say so.
          perform private.add_usage(account, 0, sum(sign * bytes), tg_table_name <> 'imports')
          from (select 1 as sign, %2$s from added r union all select -1, %2$s from removed r) rows group by account;
        end if;
        return null;
      end $$;
      create trigger count_insert after insert on %1$s referencing new table as added
      execute function private.count_%1$s();
      create trigger count_delete after delete on %1$s referencing old table as removed
      execute function private.count_%1$s();
      create trigger count_update after update on %1$s referencing old table as removed new table as added
      when (%3$s) execute function private.count_%1$s();
    $code$, counted.name, tally, (counted.bytes <> '0')::text);
  end loop;
end $outer$;

-- Deleting never fails for lack of room, but what can still be restored takes some. The record has a
-- limit of its own.
create function private.count_deleted_copies() returns trigger language plpgsql as $$
begin
  perform private.add_usage(owner_id, 0, sum(octet_length(contents::text)), false) from added
  where contents is not null group by owner_id;
  if tg_op = 'UPDATE' then
    perform private.add_usage(owner_id, 0, -sum(octet_length(contents::text))) from removed
    where contents is not null group by owner_id;
  end if;
  return null;
end $$;
create trigger count_insert after insert on deleted_copies referencing new table as added
execute function private.count_deleted_copies();
create trigger count_update after update on deleted_copies referencing old table as removed new table as added
execute function private.count_deleted_copies();
select private.add_usage(owner_id, 0, sum(octet_length(contents::text))) from deleted_copies
where contents is not null group by owner_id;

create function private.add_record_bytes(account uuid, more bigint) returns void language sql
begin atomic
  insert into private.usage as used select id, 0, 0, more from users where id = account
  on conflict (user_id) do update set record_bytes = used.record_bytes + more;
end;

create function private.count_changes() returns trigger language plpgsql as $$
begin
  perform private.add_record_bytes(coalesce(new.owner_id, old.owner_id), coalesce(new.bytes + 100, 0) - coalesce(old.bytes + 100, 0));
  return null;
end $$;
create trigger count_changes after insert or delete or update of bytes on changes for each row
execute function private.count_changes();
select private.add_record_bytes(owner_id, sum(bytes + 100)) from changes group by owner_id;
