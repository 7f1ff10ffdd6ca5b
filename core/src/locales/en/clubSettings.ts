export default {
  errors: {
    club_application_limit_reached: "You've reached the limit of pending applications ({{limit}}).",
    club_photo_limit_reached: 'The photo limit is {{limit}}. Delete one first.',
    club_court_limit_reached: 'The court limit is {{limit}}, archived ones included.',
    daily_invitation_limit_reached:
      'You can send {{limit}} invitations in 24 hours, including those for bookings by phone number. Try again later.',
    club_not_listed: 'You can send invitations once an administrator lists the club.',
    club_invitation_limit_reached: 'The limit of open invitations is {{limit}}. Revoke one first.',
    price_table_limit_reached: 'The limit of scheduled price changes is {{limit}}.',
    time_zone_locked:
      "The time zone can't change after the first booking, block, match or tournament.",
    court_name_taken: 'Another court, possibly an archived one, has this name.',
    court_sport_locked: "The sport can't change while the court has upcoming bookings.",
    last_club_manager: 'The club needs a manager. Make a colleague a manager first.',
  },
  effects: {
    clubAddressChanged: 'Players with upcoming games get the new address: {{playerCount}}',
    clubHidden: '{{clubName}} has no other manager and will be hidden from players.',
    staffInvitationRevoked: 'Revokes their invitation to {{phone}}',
  },
  messages: {
    bookings: {
      clubAddressChanged: {
        title: '{{clubName}} has changed its address',
        body: '{{address}}',
      },
    },
    clubs: {
      applied: {
        title: 'New club application',
        body: '{{clubName}}, from {{actorName}}',
      },
      readyForApproval: {
        title: 'A club is ready for approval',
        body: '{{clubName}} has finished its set-up.',
      },
      approved: {
        title: 'Your club is listed',
        body: 'Players can now find {{clubName}}.',
      },
      hidden: {
        title: 'Your club is not listed',
        body: 'An administrator hid {{clubName}} from players.',
      },
      invited: {
        title: "Invitation to a club's team",
        body: '{{actorName}} invites you to {{clubName}}.',
      },
      invitationAccepted: {
        title: 'Invitation accepted',
        body: '{{actorName}} joined the team of {{clubName}}.',
      },
      managerAssigned: {
        title: 'You now manage a club',
        body: '{{clubName}} is in your profile.',
      },
      receptionistAssigned: {
        title: 'You are now a receptionist',
        body: '{{clubName}}: you have the calendar, customers and payments.',
      },
      managerRemoved: {
        title: 'Your access to a club has ended',
        body: 'You are no longer on the team of {{clubName}}.',
      },
      lastManagerRemoved: {
        title: 'A club has no manager',
        body: '{{clubName}} is hidden. Assign a manager to list it again.',
      },
      rejected: {
        title: 'Your club application was rejected',
        body: "An administrator didn't approve {{clubName}}, so players don't see it.",
      },
    },
  },
  clubSettings: {
    delete: 'Delete',
    myClubs: 'My clubs',
    forClubs: 'For clubs',
    external: 'External club',
    externalHint:
      'Players book this club by phone or on its own site. Its prices and calendar apply once an administrator switches it to booking here.',
    noManager: 'No manager',
    stages: {
      pending: {
        title: 'Not listed yet',
        message: 'Finish the required steps, then an administrator can approve {{clubName}}.',
      },
      ready: {
        title: 'Awaiting approval',
        message:
          '{{clubName}} is ready. Its managers are notified when an administrator approves it.',
      },
      active: {
        title: 'Listed',
        message:
          'Players can find {{clubName}}. Its page opens without signing in, so you can share the link anywhere.',
      },
      hidden: {
        title: 'Hidden',
        message:
          "Players can't find or book {{clubName}} until an administrator lists it. Existing bookings stay.",
      },
    },
    application: {
      summary: 'Take bookings and run your front desk here',
      intro:
        'Next you add the map pin, courts, opening hours and prices. Players see the club once an administrator approves it.',
      phoneHint: "The club's number. You can hide it from players later.",
      submit: 'Send application',
    },
    setup: {
      title: 'Set-up',
      steps: {
        manager: 'Add a manager',
        contact: 'Show a phone or website',
        pin: 'Place the pin on the map',
        courts: 'Add courts',
        hours: 'Set opening hours',
        prices: 'Set prices',
        photos: 'Add photos',
      },
      required: 'Required',
      optional: 'Recommended',
      done: 'Done',
      nextStep: 'Next step. Steps left: {{stepCount}}',
      complete: 'Set-up is complete',
      openClubPage: "Open the club's page",
    },
    profile: {
      title: 'Club profile',
      edit: 'Edit details',
      name: 'Club name',
      address: 'Address',
      description: 'Description',
      descriptionHint: 'Parking, showers, racket hire, how to find the entrance.',
      hidePhone: 'Hide the phone from players',
      phoneHidden: 'Hidden from players',
      websiteInvalid: 'Enter a web address that starts with https://',
      notSet: 'Not set',
      location: 'Location',
    },
    pin: {
      title: 'Map pin',
      coordinates: 'Coordinates',
      hint: 'Latitude, then longitude: 41.7089, 44.7602',
      missing: 'Tap the map or paste coordinates',
      farFromCity: "This point is far from the club's city. Check that the latitude comes first.",
    },
    firstDate: 'First day',
    lastDate: 'Last day',
    replaces: 'Replaces: {{value}}',
    timeZone: {
      title: 'Time zone',
      search: 'Search by city, in English',
      warning:
        "Hours and prices will follow the new zone. It can change only until the club's first booking, block, match or tournament.",
    },
    policy: {
      title: 'Booking policy',
      bookingHorizonDays: 'Days ahead that players can book',
      freeCancellationHours: 'Free cancellation, hours before the start',
      maxUnpaidBookings: 'Unpaid bookings per player',
      chargesLateCancellations: 'Charge late cancellations and no-shows',
      avoidsGaps: 'Avoid gaps',
      avoidsGapsHint:
        "Players can't start at a time that leaves 30 unbookable minutes when a better start exists. The next 3 hours and the front desk are exempt.",
      lateFee: {
        price: 'The customer owes the whole price of the court, even if they have not paid yet.',
        paid: 'The club keeps only what the customer has already paid.',
      },
      yes: 'Yes',
      no: 'No',
      hint: 'Existing bookings keep their terms.',
    },
    photos: {
      add: 'Choose photos',
      uploading: 'Uploading {{photoNumber}} of {{photoCount}}',
      empty: 'No photos yet',
      emptyHint: 'Show players your courts. JPEG, PNG or WebP, up to {{maxMegabytes}} MB each.',
      summary: '{{photoCount}} of {{limit}}. The cover appears in search results.',
      photo: 'Photo {{photoNumber}}',
      cover: 'Cover',
      moveEarlier: 'Move earlier',
      moveLater: 'Move later',
      deleteTitle: 'Delete this photo?',
      deleteMessage: "It disappears from the club's page and can't be restored.",
    },
    courts: {
      add: 'Add a court',
      name: 'Court name',
      defaultName: 'Court {{courtNumber}}',
      empty: 'No courts yet',
      emptyHint: 'Add each court under the name that your staff use.',
      archived: 'Archived',
      archive: 'Archive court',
      restore: 'Restore court',
      archiveTitle: 'Archive this court?',
      archiveMessage:
        'It takes no new bookings. Existing ones stay, and are listed for you to move or cancel.',
    },
    hours: {
      setWeekly: 'Set weekly hours',
      closedAllDay: 'Closed all day',
      bookingsStay:
        'Existing bookings stay. Any left outside the new hours are listed after you save.',
      overrides: 'Special dates',
      addOverride: 'Add a special date',
      overrideHint: 'A holiday, a closure or different hours',
      useWeekly: 'Use the usual hours',
      outside: 'Bookings when the court is closed: {{bookingCount}}',
      outsideHint: 'They still stand. Open one to move or cancel it.',
      kinds: {
        lesson: 'Lesson',
        tournament: 'Tournament',
      },
    },
    prices: {
      title: 'Prices',
      set: 'Set a price',
      perHour: 'Price per hour',
      rateMissing: 'Enter the price per hour',
      rate: '{{hourlyRateTetri, price}}/h',
      none: 'No price',
      allCourts: 'All courts',
      gaps: 'Some open hours have no price',
      gapsHint: "{{subjects}}: players can't book those hours.",
      prerequisites: 'Prices need courts and opening hours',
      table: 'Price table',
      current: 'Current',
      scheduled: 'From {{date, date}}',
      until: 'last day: {{date, date}}',
      changeDates: 'Change dates',
      isTemporary: 'For a limited time',
      temporaryHint: 'The earlier price returns after the last day.',
      effectiveDateHint:
        'Choose a later date to schedule a change. Existing bookings keep their price.',
      changeHint: 'This change sets only these hours. All others keep their price.',
      remove: 'Remove the price',
      removeMessage: "Players won't be able to book these hours on the selected courts and days.",
      deleteChange: 'Delete this price change',
      deleteChangeMessage:
        'The prices before it stay in force. Existing bookings keep their price.',
    },
    team: {
      title: 'Team',
      managers: 'Managers',
      receptionists: 'Receptionists',
      role: 'Role',
      changeRole: 'Change role: {{name}}',
      you: 'you',
      removeAccess: 'Remove access: {{name}}',
      removeMessage:
        "Access to this club's console ends at once, and the invitations sent from this account are revoked.",
      inviteStaffMember: 'Invite a colleague',
      invite: 'Invite',
      inviteHint: 'Your colleague signs in with this number and accepts.',
      validUntil: 'Valid until {{expiresAt, date}}',
      revoke: 'Revoke the invitation to {{phone}}',
      shareText: 'Sign in with your phone number to join the team of {{clubName}}',
      shareHint: "No SMS is sent. Share the link with a colleague who doesn't use the app yet.",
    },
    roles: {
      receptionist: {
        access:
          'The calendar, customers, payments and the shift. No settings, prices, reports or team.',
        assign: 'Make receptionist',
      },
      manager: {
        access: 'Everything, including settings, prices, reports and the team.',
        assign: 'Make manager',
      },
    },
    invitations: {
      title: 'Invitations',
      message:
        '{{name}} invites you to work at this club. If you accept, its team sees your name and photo.',
      accept: 'Accept invitation',
      decline: 'Decline',
      empty: 'No open invitations',
      emptyHint: 'Ask the club to invite the phone number that you signed in with.',
    },
  },
};
