// Records the customer's discount at each charge for court time, or null if it changed concurrently.
import { defineTrigger } from './history.ts';

export const CREATE_DISCOUNT_HISTORY = `
  create table charge_discounts (order_id uuid, percent integer);
  ${defineTrigger(
    'record_discount',
    'insert on charges',
    `new.kind in ('court', 'extension')`,
    `insert into charge_discounts
     select orders.id,
       case when precedes_request(written_by) or written_by = pg_current_xact_id() then discount_percent end
     from orders join customers on customers.id = customer_id where orders.id = new.order_id`,
  )}

  -- Omits an order that was extended under another discount.
  create view order_discounts as
  select order_id, min(percent) as discount_percent from charge_discounts
  group by order_id having min(percent) = max(percent) and count(percent) = count(*);`;
