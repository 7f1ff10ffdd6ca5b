const DESK_ENTRIES = `(select * from ledger_entries
  where received_by = 'club' and method in ('cash', 'terminal', 'transfer')) as entries`;

const IS_IN_SHIFT = `entries.club_id = shifts.club_id
  and entries.id > after_entry_id and entries.id <= last_entry_id`;

export const SHIFT_CHECKS = {
  // An entry that commits after the closing, with an id inside the shift, breaks this.
  "a closed shift's expected cash differs from its entries": `
    select shifts.id, expected_cash_tetri, sum(amount_tetri)
    from shifts left join ${DESK_ENTRIES} on ${IS_IN_SHIFT} and method = 'cash'
    group by shifts.id
    having expected_cash_tetri <> opening_cash_tetri + coalesce(sum(amount_tetri), 0)`,
  'a desk entry between two closings is not in exactly one shift': `
    select entries.id from ${DESK_ENTRIES} join (
      select club_id, min(after_entry_id), max(last_entry_id) from shifts group by club_id
    ) as bounds using (club_id) left join shifts on ${IS_IN_SHIFT}
    where entries.id > min and entries.id <= max group by entries.id having count(shifts.id) <> 1`,
};
