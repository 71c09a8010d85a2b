-- Taking an account's data away, or deleting it.

-- The short parts of the viewer's export.
create function account_document() returns json language sql stable
return json_build_object(
  'account', me_document(),
  'top_ten', array(select copy_id from top_ten_entries where user_id = viewer_id() order by position),
  'friendships', array(
    select json_build_object('user', document, 'state', state)
    from viewer_friendships join user_documents on id = user_id
  ),
  'following', array(
    select document from viewer_follows join user_documents on id = user_id where state = 'following'
  ),
  'blocks', array(select document from block_documents)
);
grant execute on function account_document to vhs_app;

-- The parts that can be long, to be read a few items at a time. Copies are read as a shelf.
create view account_items with (security_invoker) as
select 'wants' as part, id, document from want_documents
union all select 'titles', id, (select document from movie_documents where id = t.id) from editable_titles() t
union all select 'editions', edition_id, (select with_movie from edition_documents where id = edition_id)
  from edition_submissions where created_by = (select viewer_id())
union all select 'suggestions', id, document from suggestion_documents where author_id = (select viewer_id())
union all select 'decisions', id, (select document from decision_documents where id = d.id)
  from decisions d where moderator_id = (select viewer_id())
union all select 'reviews', id,
  (document::jsonb || jsonb_build_object('movie', (select document from movie_documents where id = movie_id)))::json
  from review_documents where user_id = (select viewer_id())
union all select 'imports', id, (to_jsonb(i) - 'owner_id' - 'fingerprint')::json from imports i
union all select 'vcrs', id, (to_jsonb(v) - 'owner_id')::json from vcrs v where owner_id = (select viewer_id())
union all select 'reports', id, document from report_documents
union all select 'deleted_copies', id, document from deleted_copy_documents;
grant select on account_items to vhs_app;

-- The private titles of deleted accounts, once nothing uses them.
create function private.prune_titles() returns void language sql
begin atomic
  delete from movies m
  where tmdb_id is null and not is_public and created_by is null
    and not exists (select from private.movie_references where movie_id = m.id);
end;

-- Foreign keys remove what was the user's, and anonymize what they gave to the catalog.
create function private.delete_user(account uuid) returns void language sql
begin atomic
  delete from private.sign_in_attempts
  where email_hash = (select private.digest(email_key) from private.credentials where user_id = account);
  delete from users where id = account;
  select private.prune_titles();
end;

-- An account goes in one transaction, unless it is so large that others would wait. That one is first
-- made smaller, in short steps. True while there is more to do.
create function delete_account_step() returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  most int := {{change_limits}} -> 'copies';
  used private.usage := (select u from private.usage u where user_id = viewer_id());
begin
  perform lock_shelf();
  if used.record_bytes > 10e6 then
    delete from changes where id = any (array(
      select id from (
        select id, sum(bytes) over (order by created_at, id) - bytes as before from changes where owner_id = viewer_id()
      ) counted
      where before < 3e6 limit 2000
    ));
  elsif used.copies > 2 * most then
    perform private.unimport(array(select id from copies where owner_id = viewer_id() limit most / 2));
  else
    delete from deleted_copies where owner_id = viewer_id() and copy_id = any (array(
      select copy_id from deleted_copies where owner_id = viewer_id() offset 2 * most limit 2 * most
    ));
    if not found then
      perform private.delete_user(viewer_id());
      return false;
    end if;
  end if;
  return true;
end $$;
grant execute on function delete_account_step to vhs_app;
