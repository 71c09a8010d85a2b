-- What every feature uses. Requests run as vhs_app, which reaches nothing until it is granted.

grant usage on schema public to vhs_app;

-- Every request reads this before anything else, and an upgrade drops it before anything else. So
-- an upgrade waits for the requests in flight, and later ones wait until the new code is in place.
create view request_gate with (security_invoker) as select;
grant select on request_gate to vhs_app;

-- Raises an error that the API turns into a reply with this status, code and message.
create function refuse(status int, code text, message text, field text default '') returns void
language plpgsql as $$
begin
  raise exception using errcode = 'VH' || status, hint = code, message = message, column = field;
end $$;

create function is_signed_in() returns boolean language sql stable
return viewer_id() is not null;

create function iso(instant timestamptz) returns text language sql stable
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function numeral(count jsonb) returns text language sql stable
return to_char(count::bigint, 'FM999,999,999');

-- An id that the same text always gives.
create function private.id_from(source text) returns uuid language sql immutable
return overlay(overlay(md5(source) placing '4' from 13) placing '8' from 17)::uuid;

create function cursor_after(instant timestamptz, id uuid) returns text language sql stable
return (extract(epoch from instant) * 1000)::bigint::text || '_' || id::text;

-- Builds {items, next_cursor} from rows that were fetched with a limit of page_size + 1.
create function page_document(documents json[], times timestamptz[], ids uuid[], page_size int)
returns json language sql stable
return json_build_object(
  'items', coalesce(documents[:page_size], '{}'),
  'next_cursor', case when cardinality(ids) > page_size then cursor_after(times[page_size], ids[page_size]) end
);

grant execute on function refuse, is_signed_in, iso, numeral, cursor_after, page_document, viewer_id to vhs_app;

-- `changed_xid` names the transaction that last changed what a shelf shows of a row. Comparing it
-- with a snapshot finds every change since, in whatever order the transactions committed.
create function private.stamp_change() returns trigger language plpgsql as $$
begin
  new.changed_xid := pg_current_xact_id();
  return new;
end $$;

create function private.stamp_update() returns trigger language plpgsql as $$
begin
  new.updated_at := greatest(now(), old.updated_at + interval '1 millisecond');
  return new;
end $$;
