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
      413, 'too_much_text', 'An account can store 200 MB of text at most. Shorten some notes, or discard an unfinished import.'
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
begin
  delete from private.usage;
  for counted in select * from (values
    ('copies', 'owner_id', 1, 0),
    ('copy_details', 'owner_id', 0, 1),
    ('wants', 'owner_id', 0, 1),
    ('vcrs', 'owner_id', 0, 1),
    ('imports', 'owner_id', 0, 1),
    ('import_rows', 'owner_id', 0, 1),
    ('import_updates', 'owner_id', 0, 1),
    ('reviews', 'user_id', 0, 1),
    ('suggestions', 'author_id', 0, 1),
    ('reports', 'reporter_id', 0, 1),
    -- A title is stored again in each of its search keys.
    ('movies', 'created_by', 0, 5),
    -- An approved edition is the catalog's. One that is being added or withdrawn has no submission.
    ('editions', $$case when status in ('pending', 'rejected') then
      coalesce((select coalesce(created_by, r.id) from edition_submissions where edition_id = r.id), viewer_id())
    end$$, 0, 1)
  ) as listed (name, account, copies, weight) loop
    tally := format(
      '%s as account, %s as copies, %s as bytes', counted.account, counted.copies,
      case when counted.weight > 0 then counted.weight || ' * octet_length(r::text)' else '0' end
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
      when (%3$s > 0) execute function private.count_%1$s();
    $code$, counted.name, tally, counted.weight);
  end loop;
end $outer$;
