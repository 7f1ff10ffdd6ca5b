export const IMPORT_FIELDS = [
  'date',
  'startTime',
  'endTime',
  'duration',
  'court',
  'customerName',
  'phone',
  'price',
  'paid',
  'paymentMethod',
  'status',
  'note',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A row that is not blank. `rowNumber` counts from 1 and includes blank rows, as a spreadsheet does. */
export type SheetRow = Readonly<{ rowNumber: number; cells: readonly string[] }>;
export type Sheet = Readonly<{ name: string; rows: readonly SheetRow[] }>;
