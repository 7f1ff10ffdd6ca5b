-- The last push to each device whose outcome is known. A null error code means that it was delivered.
alter table push_tokens add column last_result_at timestamptz, add column last_error_code text;
