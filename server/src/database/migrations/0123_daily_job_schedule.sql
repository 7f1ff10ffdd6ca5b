-- pg-boss schedules the daily job.
drop table daily_job_runs;
