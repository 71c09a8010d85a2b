-- How many runs in a row have started and not succeeded.
alter table private.job_runs add column unfinished_runs int not null default 0;
