-- What the server must know to touch only its own, and to forget a report with its sender.

-- The functions, views, triggers and policies that this version of the code made.
alter table schema_code add column objects text[];

-- A dismissal's note is the reason of its report, and goes when that does.
alter table decisions add column report_id uuid;
create index on decisions (report_id) where report_id is not null;
update decisions d set report_id = (
  select id from reports r
  where decision_id = d.id or (d.taken_back_at is not null and reason = d.note and r.person_id is not distinct from d.person_id)
  limit 1
)
where action = 'report_dismiss';
update decisions set note = null where action = 'report_dismiss' and report_id is null;
