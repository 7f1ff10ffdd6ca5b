alter table club_managers rename to club_staff;
alter table club_staff
  add column role text not null default 'manager' check (role in ('manager', 'receptionist'));
alter table club_staff alter column role drop default;
