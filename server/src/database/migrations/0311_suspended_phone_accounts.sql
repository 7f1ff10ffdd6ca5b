-- The action log names this deleted account when an administrator lifts the suspension.
alter table suspended_phones add user_id uuid references users;
update suspended_phones set user_id = account_deletions.user_id
from account_deletions where created_at = account_deleted_at;
alter table suspended_phones alter user_id set not null;
