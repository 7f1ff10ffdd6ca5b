-- The club's record that has the banned number, so that the list of banned customers hashes no number.
alter table club_bans add column customer_id uuid unique references customers on delete set null;
update club_bans set customer_id = customers.id from customers
where customers.owner_id = club_bans.club_id
  and phone_hash = sha256((select key from phone_hash_key) || convert_to(phone, 'utf8'));

create function link_club_ban() returns trigger language plpgsql as $$
begin
  if old.phone is not null then
    update club_bans set customer_id = null where customer_id = old.id;
  end if;
  update club_bans set customer_id = new.id
  where club_id = new.club_id
    and phone_hash = sha256((select key from phone_hash_key) || convert_to(new.phone, 'utf8'));
  return null;
end $$;

create trigger link_club_ban after insert on customers
  for each row when (new.phone is not null) execute function link_club_ban();
create trigger relink_club_ban after update of phone on customers
  for each row when (old.phone is distinct from new.phone) execute function link_club_ban();
