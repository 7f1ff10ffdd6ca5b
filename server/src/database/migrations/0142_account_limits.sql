create index payments_by_payer on payments (payer_id, created_at);
drop index payments_user_id_idx;
create index on verifications (coach_id, created_at);

-- Every stored reason is in the new list, so the rows need no scan.
alter table orders
  drop constraint orders_cancellation_reason_check,
  add constraint orders_cancellation_reason_check
    check (cancellation_reason in ('player', 'club', 'coach', 'declined', 'coach_unavailable',
      'request_expired', 'hold_expired', 'hold_replaced', 'payment_failed', 'account_suspended'))
    not valid;
