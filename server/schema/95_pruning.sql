-- What is deleted on a schedule.

create function private.prune() returns void language sql
begin atomic
  delete from private.sessions where last_used_at < now() - private.session_lifetime();
  delete from private.sign_in_attempts where made_at < now() - private.attempt_window();
  delete from private.invitations where expires_at < now();
  delete from imports where committed_at is null and created_at < now() - interval '7 days';
  select private.erase_copies(array(
    select copy_id from deleted_copies where contents is not null and deleted_at <= restorable_since() limit 20000
  ));
  delete from changes where created_at < now() - interval '1 year';
  delete from private.remains r where not exists (select from private.remembered_ids where id = r.id);
  -- The margin covers a deletion that began before a token was issued and committed after.
  delete from deleted_copies where deleted_at < sync_horizon() - interval '1 day';
  -- A device that has missed this many fetches its whole shelf anyway.
  delete from deleted_copies where (owner_id, copy_id) in (
    select owner_id, copy_id from (
      select *, row_number() over (partition by owner_id order by changed_xid desc) as age from deleted_copies
    ) ranked
    where age > 20000 and contents is null
  );
  select private.prune_titles();
end;
