export default {
  errors: {
    announcement_limit_reached:
      'A club can send {{limit}} messages in 24 hours. Call the customers, or try again later.',
    announcement_has_no_recipients: 'Nobody is booked at this time.',
  },
  messages: {
    bookings: {
      announcement: {
        title: 'Message from {{clubName}}',
        body: '{{text}}',
      },
    },
  },
  activity: {
    title: 'Activity',
    open: 'Activity, new: {{itemCount}}',
    markRead: 'Mark all as read',
    unread: 'Unread',
    empty: 'New, moved and cancelled bookings of the last 24 hours appear here.',
    actions: {
      booked: 'New booking',
      imported: 'Imported from a file',
      moved: 'Courts or time changed',
      cancelled: 'Cancelled',
      cancelledLate: 'Late cancellation',
    },
    movedFrom: 'Moved from {{source}}',
    orderCount_one: '{{count}} booking',
    orderCount_other: '{{count}} bookings',
  },
  calls: {
    title_one: '{{count}} customer to call',
    title_other: '{{count}} customers to call',
    allCalled: 'Everyone has been called',
    called: 'Called',
    topics: {
      moved: 'Moved to this court',
      reduced: 'Only these courts remain',
      cancelled: 'The game is cancelled',
      announcement: 'Message',
    },
    reached: 'Already knows',
    contact: 'Call this player: {{name}}',
    onlyOthers: 'They already know. Ask them to tell: {{names}}',
    others: 'Ask them to tell: {{names}}',
  },
  announcements: {
    title: 'Send a message',
    hint: 'It goes to everyone with a booking, match, lesson or tournament here at this time.',
    text: 'Message',
    placeholder: 'The car park is closed today',
    send_one: 'Send to {{count}} person',
    send_other: 'Send to {{count}} people',
    unreachable:
      "The app can't reach {{unreachableCount}} of {{recipientCount}}. You'll get a list of the customers to call.",
    recent: 'Sent in the last 24 hours: {{sentCount}} of {{limit}}',
    sent: 'Message sent',
  },
};
