-- Taking an account's data away, or deleting it.

-- Everything about the viewer but their copies, which are read a page at a time.
create function account_document() returns json language sql stable
return json_build_object(
  'account', me_document(),
  'top_ten', array(select copy_id from top_ten_entries where user_id = viewer_id() order by position),
  'wants', array(select document from want_documents),
  'titles', array(select (select document from movie_documents where id = t.id) from editable_titles() t),
  'editions', array(
    select (select with_movie from edition_documents where id = edition_id) from edition_submissions
    where created_by = viewer_id()
  ),
  'suggestions', array(select document from suggestion_documents where author_id = viewer_id()),
  'decisions', array(
    select document from decision_documents join decisions using (id) where moderator_id = viewer_id()
  ),
  'reviews', array(
    select document::jsonb || jsonb_build_object('movie', (select document from movie_documents where id = movie_id))
    from review_documents where user_id = viewer_id()
  ),
  'imports', array(select to_jsonb(i) - 'owner_id' - 'fingerprint' from imports i),
  'vcrs', array(select to_jsonb(v) - 'owner_id' from vcrs v where owner_id = viewer_id()),
  'friendships', array(
    select json_build_object('user', document, 'state', state)
    from viewer_friendships join user_documents on id = user_id
  ),
  'following', array(
    select document from viewer_follows join user_documents on id = user_id where state = 'following'
  )
);
grant execute on function account_document to vhs_app;

-- Foreign keys remove what was the user's, and anonymize what they gave to the catalog.
create function delete_account() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  titles uuid[] := array(select id from movies where created_by = viewer_id() and not is_public);
begin
  delete from private.sign_in_attempts
  where email_hash = (select private.digest(email_key) from private.credentials where user_id = viewer_id());
  delete from users where id = viewer_id();
  delete from movies m
  where id = any (titles) and not exists (select from private.movie_references where movie_id = m.id);
end $$;
grant execute on function delete_account to vhs_app;
