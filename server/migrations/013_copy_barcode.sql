-- A copy keeps the barcode on its own box, whatever its edition says.

alter table copy_details add column barcode text check (barcode ~ '^[0-9]{8,14}$');

with filled as (
  update copy_details set barcode = edition_hint ->> 'barcode'
  where edition_hint ->> 'barcode' ~ '^[0-9]{8,14}$'
  returning copy_id
)
update copies set changed_xid = pg_current_xact_id() where id in (select copy_id from filled);
