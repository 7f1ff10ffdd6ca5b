export default {
  safety: {
    report: 'Report',
    reason: "What's wrong?",
    reasons: {
      profile: 'Offensive name, photo or text',
      abuse: 'Abuse or harassment',
      cheating: 'False scores or level',
      spam: 'Spam or fraud',
      other: 'Something else',
    },
    chooseReason: 'Choose a reason',
    comment: 'Details (optional)',
    commentHint: 'Only administrators see your report.',
    send: 'Send report',
    sent: 'Report sent',
    block: 'Block',
    blockTitle: 'Block this player?',
    blockMessage:
      "They won't be able to join matches and tournaments that you organise, invite you or book your lessons. They keep the places that they have, and can still join other people's games that you are in.",
    unblock: 'Unblock',
    unblockPlayer: 'Unblock {{name}}',
    blockedPlayers: 'Blocked players',
    noBlocks: "You haven't blocked anyone",
    noBlocksHint: 'Block a player from their profile to keep them out of what you organise.',
  },
  moderation: {
    reports: {
      title: 'Reports',
      open: 'Open',
      closed: 'Closed',
      empty: 'No reports',
      emptyHint: "Players send reports from a player's or coach's profile.",
      sender: 'From {{name}}',
      close: 'Close report',
    },
    users: {
      title: 'Users',
      search: 'Name, phone or account id',
      empty: 'Nobody found',
      emptyHint: 'Try part of the name or number.',
      account: 'Account',
      administrator: 'Administrator',
      suspended: 'Suspended',
      joined: 'Joined',
      remove: {
        name: 'Remove name',
        photo: 'Remove photo',
        bio: 'Remove coach bio',
      },
      removeMessage: "This can't be undone. The person is told, and can add another.",
      suspend: 'Suspend',
      suspendMessage: 'The person can no longer sign in. What they have booked and paid for stays.',
      removeSuspension: 'Lift suspension',
      deleteWarning:
        "Delete an account only when its owner asks, and check that the number is theirs. This can't be undone.",
    },
    deletions: {
      title: 'Deletions',
      empty: 'No deleted accounts',
      emptyHint: "To delete one on its owner's request, find it under Users.",
      byOwner: 'Deleted by its owner',
      byAdmin: 'Deleted on request by {{name}}',
    },
    phoneSuspension: {
      title: "Lift a number's suspension",
      hint: "If a suspended account is deleted, its number can't sign up for 2 years. You can end that sooner, for example if the number has a new owner.",
      removed: 'This number can sign in now',
    },
    log: {
      title: 'Action log',
      empty: 'No actions yet',
      serverCommand: 'Server command',
    },
  },
  adminActions: {
    reportClosed: 'Closed a report',
    nameRemoved: 'Removed a name',
    photoRemoved: 'Removed a photo',
    bioRemoved: 'Removed a coach bio',
    userSuspended: 'Suspended an account',
    suspensionLifted: 'Lifted a suspension',
    userDeleted: 'Deleted an account on request',
  },
  effects: {
    seatWithdrawn: 'Frees a seat in a match: {{startsAt, dateAndTime}}',
    entryWithdrawn: 'Withdraws from a tournament: {{startsAt, dateAndTime}}',
  },
  errors: {
    report_limit_reached: 'You have {{limit}} reports awaiting review. Wait for an answer first.',
    administrator_not_suspendable: "Remove this person's administrator role first.",
  },
  messages: {
    account: {
      playerReported: {
        title: 'New report',
        body: 'A report about a player is waiting for review.',
      },
      reportClosed: {
        title: 'Your report was reviewed',
        body: 'Thank you for telling us.',
      },
      nameRemoved: {
        title: 'Your name was removed',
        body: 'It broke the terms of use. Please enter another.',
      },
      photoRemoved: {
        title: 'Your photo was removed',
        body: 'It broke the terms of use. You can add another.',
      },
      bioRemoved: {
        title: 'Your coach bio was removed',
        body: 'It broke the terms of use. You can write another.',
      },
    },
  },
};
