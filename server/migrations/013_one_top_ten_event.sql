-- A Top 10 event shows the list as it is now, so each collector keeps only the newest.

delete from feed_events
where type = 'top10_changed' and id not in (
  select distinct on (actor_id) id from feed_events where type = 'top10_changed'
  order by actor_id, created_at desc, id desc
);
create unique index one_top_ten_event on feed_events (actor_id) where type = 'top10_changed';
