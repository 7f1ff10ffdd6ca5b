export default {
  slotAlerts: {
    title: 'Court alerts',
    newTitle: 'New court alert',
    notifyMe: 'Notify me',
    notifyForAnyClub: 'Tell me if a court frees up',
    timeTaken: 'Is your time taken?',
    anyClub: 'Any club in the city',
    explanation:
      "You get one notification as soon as a matching court frees up. The court isn't held for you, so book it quickly.",
    create: 'Create alert',
    created: "We'll tell you if a court frees up",
    delete: 'Delete alert',
    deleteTitle: 'Delete this alert?',
    deleteMessage: "You won't be told if a court frees up at this time.",
    emptyTitle: 'No court alerts',
    emptyMessage: 'When a search finds nothing, choose "Notify me".',
  },
  errors: {
    slot_alert_limit_reached:
      'You already have {{maxAlerts}} alerts. Delete one under Notifications first.',
    slot_alert_has_free_slot:
      'A court is already free: {{clubName}}, {{startsAt, dateAndTime}}. Book it, or narrow the time.',
    slot_alert_not_offered: "No court can free up then: this time has passed or isn't on sale.",
    slot_alert_window_too_short: 'The time range is shorter than the game. Widen it.',
  },
  messages: {
    slotAlerts: {
      courtFreed: {
        title: 'A court has freed up',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{durationMinutes}} min for {{priceTetri, price}}',
      },
    },
  },
};
