-- The want list, which is its owner's alone.

create policy own on wants using (owner_id = (select viewer_id()))
  with check (owner_id = (select viewer_id()) and can_own(movie_id, edition_id));
grant select, delete, insert (id, movie_id, edition_id, note), update (note) on wants to vhs_app;

create trigger stamp_change before update on wants for each row
execute function private.stamp_change();

create view want_documents with (security_invoker) as
select w.id, w.movie_id, w.edition_id, w.created_at, to_json(document) as document
from wants w, lateral (
  select w.id, w.note, iso(w.created_at) as created_at,
    (select document from movie_documents m where m.id = w.movie_id) as movie,
    (select document from edition_documents e where e.id = w.edition_id and e.usable) as edition,
    array(
      select barcode from editions e
      where e.movie_id = w.movie_id and barcode is not null and (status = 'merged' or is_usable(e.id, status))
        and (w.edition_id is null or w.edition_id in (e.id, merged_into))
      limit 50
    ) as barcodes
) document;

-- Changes whenever anything that the viewer's list shows does.
create function wants_stamp() returns text language sql stable
return (
  select concat(count(*), '_', sum(hashtext(concat(
    id, changed_xid, (select changed_xid from movies where id = w.movie_id),
    (select sum(version) || ' ' || max(changed_xid) from editions where movie_id = w.movie_id)
  ))))
  from wants w
);

grant select on want_documents to vhs_app;
grant execute on function wants_stamp to vhs_app;
