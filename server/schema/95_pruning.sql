-- What is deleted on a schedule.

create function private.prune() returns void language sql
begin atomic
  delete from private.sessions where last_used_at < now() - private.session_lifetime();
  delete from private.sign_in_attempts where made_at < now() - private.attempt_window();
  delete from imports where committed_at is null and created_at < now() - interval '7 days';
  -- The margin covers a deletion that began before a token was issued and committed after.
  delete from deleted_copies where deleted_at < sync_horizon() - interval '1 day';
end;
