export default {
  notifications: {
    title: 'Notifications',
    unread: 'Notifications, {{unreadCount}} unread',
    new: 'New',
    emptyTitle: 'Nothing here yet',
    emptyMessage: 'Book a court or join a game, and reminders and changes will appear here.',
    settingsHint:
      'Choose what reaches you by push or Telegram. Everything still appears in your inbox.',
    categories: {
      bookings: 'Changes to my bookings',
      reminders: 'Reminders',
      slotAlerts: 'Courts that free up',
      matches: 'Matches',
      tournaments: 'Tournaments',
      lessons: 'Lessons',
      clubs: 'Running a club',
      account: 'My account',
    },
  },
};
