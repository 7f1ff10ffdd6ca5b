export default {
  clubReport: {
    title: 'Reports',
    period: 'Period',
    periods: {
      last7Days: 'Last 7 days',
      last30Days: 'Last 30 days',
      next30Days: 'Next 30 days',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      lastYear: 'Last 12 months',
    },
    occupancy: 'Occupancy',
    bookedHours: 'Hours booked',
    revenue: 'Revenue',
    occupancyByHour: 'Occupancy by weekday and hour',
    occupancyHint:
      "The share of open court time taken by bookings, lessons and tournaments. Blocked time doesn't count.",
    noOpenHours: 'The club has no opening hours in this period.',
    revenueByDay: 'Revenue by day',
    revenueHint:
      'Payments for court time minus refunds, on the day they were made: bookings, tournaments and the courts of lessons.',
    noRevenue:
      'No payments in this period. Card payments, and those you record in the calendar, appear here.',
    revenueByKind: 'Revenue by source',
    kinds: {
      booking: 'Bookings',
      lesson: 'Courts for lessons',
      tournament: 'Tournaments',
      sale: 'Sales without a booking',
      credit_purchase: 'Credit sold',
    },
    wholePeriod: 'Whole period',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    methods: {
      card: 'Card in the app',
      credit: 'Credit',
      cash: 'Cash',
      terminal: 'Terminal',
      transfer: 'Transfer',
    },
  },
};
