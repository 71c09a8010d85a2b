-- Which copies are on a shelf, and who may see them.

-- When each commit that is under way began, by its import's id.
create function commits_under_way() returns jsonb
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select jsonb_object_agg(id, staging_since) from imports where staging_since is not null);
end $$;

-- False for a copy of a commit that has not finished.
create function is_shelved(import uuid, imported_at timestamptz, under_way jsonb) returns boolean
language sql stable
return import is null or (imported_at >= (under_way ->> import::text)::timestamptz) is not true;
grant execute on function commits_under_way, is_shelved to vhs_app;

-- Whether a copy that is on a shelf shows to the viewer.
create function may_see_copy(is_own boolean, hidden boolean, is_shelf_visible boolean) returns boolean
language sql immutable
return is_own or (not hidden and is_shelf_visible);
grant execute on function may_see_copy to vhs_app;

-- Requests only read. The writer's functions run as the tables' owner.
create policy visible_shelf_read on copies for select using (
  may_see_copy(owner_id = (select viewer_id()), hidden, (select visible from shelves s where s.owner_id = copies.owner_id))
  and is_shelved(import_id, imported_at, (select commits_under_way()))
);
create policy own_read on copy_details for select using (owner_id = (select viewer_id()));

-- The copies that are on a shelf. Every count and list reads this, and not the table.
create view shelved_copies with (security_invoker) as
select * from copies where is_shelved(import_id, imported_at, (select commits_under_way()));
grant select on copies, copy_details, shelved_copies to vhs_app;

-- What the viewer may see of one shelf, for a function that no row rule binds.
create function private.visible_copies(shelf_owner uuid) returns setof shelved_copies language sql stable as $$
  select * from public.shelved_copies
  where owner_id = shelf_owner and public.may_see_copy(
    shelf_owner = (select public.viewer_id()), hidden, (select visible from public.shelves where owner_id = shelf_owner)
  )
$$;
