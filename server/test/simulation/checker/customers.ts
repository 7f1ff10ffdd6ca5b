// A customer record belongs to one club or coach, and is linked only to the account with its number.

export const CUSTOMER_CHECKS = {
  'a record is linked to an account that is deleted or has another number': `
    select user_id, phone from customers where user_id is not null
    except select id, phone from users where deleted_at is null`,
  "an order's customer is a record of another club or coach": `
    select orders.id from orders join customers on customers.id = customer_id
    where owner_id <> orders.club_id and owner_id is distinct from orders.coach_id`,
};
