alter table phone_codes
  add column phone_hash bytea,
  add column is_georgian boolean,
  add column is_used boolean not null default false;
update phone_codes set
  phone_hash = sha256((select key from phone_hash_key) || convert_to(phone, 'utf8')),
  is_georgian = phone like '+995%',
  is_used = status = 'used',
  status = case status when 'undelivered' then 'undelivered' else 'sent' end;
alter table phone_codes
  drop column phone,
  alter column phone_hash set not null,
  alter column is_georgian set not null,
  alter column status set default 'sending',
  drop constraint phone_codes_status_check,
  add check (status in ('sending', 'sent', 'undelivered'));
create index on phone_codes (phone_hash, id);

create table suspended_phones (
  phone_hash bytea primary key,
  account_deleted_at timestamptz not null
);
create index on suspended_phones (account_deleted_at);

alter table club_bans add column account_deleted_at timestamptz;
create index on club_bans (account_deleted_at);
