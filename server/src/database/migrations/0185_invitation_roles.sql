alter table club_invitations
  add column role text not null default 'manager' check (role in ('manager', 'receptionist'));
alter table club_invitations alter column role drop default;
