-- A card over its match's limit is stored only until one edit has replaced its content with a link.
alter table telegram_cards add column is_over_limit boolean not null default false;
