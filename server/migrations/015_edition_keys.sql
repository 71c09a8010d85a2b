-- The server folds an edition's text for searching, by the rules that it folds a query with.

alter table editions drop column search_words, drop column number_key;
drop index editions_match_key_idx, editions_match_key_idx1;
drop function match_key;

-- `search_words` is null from a change of the edition until the server has folded it again. This
-- migration's step folds those that exist.
alter table editions
  add column search_words tsvector,
  add column number_key text collate "C",
  add column studio_key text collate "C",
  add column distributor_key text collate "C";
create index on editions (id) where search_words is null;
create index on editions using gin (search_words) with (fastupdate = off);
create index on editions (number_key) where number_key is not null;
create index on editions (studio_key) where status = 'approved';
create index on editions (distributor_key) where status = 'approved';
