export default {
  bookingExport: {
    title: 'Export bookings',
    download: 'Download CSV',
    statuses: {
      confirmed: 'Confirmed',
      cancelled: 'Cancelled',
      noShow: 'No-show',
    },
  },
};
