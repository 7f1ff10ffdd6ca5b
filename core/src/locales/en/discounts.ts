export default {
  discounts: {
    title: 'Discount',
    percent: "Off the court's list price",
    hint: "Applies to new bookings, extensions and tournaments, and the customer sees their own prices in the app. Existing bookings, typed prices and lessons don't change.",
  },
};
