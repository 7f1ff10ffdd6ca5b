alter table clubs add column avoids_gaps boolean not null default false;

alter table customers add column discount_percent integer not null default 0
  check (discount_percent between 0 and 100);
