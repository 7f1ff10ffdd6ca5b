-- Every cash booking asks whether its player has an unfinished checkout.
create index payments_unpaid on payments (user_id) where status <> 'paid';
