export default {
  clubExport: {
    title: 'Export',
    download: 'Download XLSX',
    table: 'What to export',
    tables: {
      booking: 'Bookings',
      payment: 'Payments',
      customer: 'Customers',
      statement: 'Statement',
    },
    hints: {
      booking: 'Each booking, with what was paid by each method.',
      payment: 'Each payment and return, with its method and who took it.',
      customer: 'The whole list, with visits, debts, credit and notes.',
      statement: 'Card payments in the app, their refunds, and payouts.',
    },
    statuses: {
      confirmed: 'Confirmed',
      cancelled: 'Cancelled',
      noShow: 'No-show',
    },
    entryKinds: {
      payment: 'Payment',
      return: 'Return',
      reversal: 'Entry undone',
      settlement: 'Settlement with a coach',
    },
    columns: {
      includedProducts: 'Products in the price',
      notCharged: 'Cancelled or written off',
      due: 'Amount due',
      discount: 'Discount, %',
      payer: 'Paid by',
      actor: 'Taken by',
    },
  },
};
