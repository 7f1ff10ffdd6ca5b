export default {
  adminActions: {
    adminGranted: 'Named an administrator',
    adminRevoked: 'Removed an administrator',
    clubApproved: 'Listed a club',
    clubHidden: 'Hid a club',
    clubEdited: "Changed a club's settings",
    clubKindChanged: 'Changed where a club takes bookings',
    externalClubAdded: 'Added an external club',
    clubManagerAssigned: 'Assigned a club manager',
    clubManagerRemoved: 'Removed a club manager',
    cityActivated: 'Activated a city',
    cityDeactivated: 'Deactivated a city',
    clubRejected: 'Rejected a club application',
  },
  errors: {
    phone_has_no_account: 'No active account has this number. Ask the person to sign in first.',
    club_setup_incomplete: "The club's set-up isn't finished for this.",
    club_has_reservations: 'The club has upcoming bookings. Cancel them first.',
    last_active_city: 'At least one city must stay active.',
    last_administrator: 'Name another administrator first.',
    courts_not_reservable:
      "The app can't reserve courts for these, so their time would be sold again. Switch once they have ended or are cancelled.",
  },
  messages: {
    account: {
      adminGranted: {
        title: 'You are now an administrator',
        body: 'Open Administration from your profile.',
      },
    },
  },
  admin: {
    grantAccess: 'Grant access',
    clubs: {
      title: 'Clubs',
      search: 'Search by name',
      status: 'Status',
      statuses: {
        pending: 'Applications',
        active: 'Listed',
        hidden: 'Hidden',
      },
      empty: 'No clubs found',
      emptyHint:
        'Managers apply from their profile. You can add a club that takes bookings elsewhere as an external one.',
      addExternal: 'Add an external club',
      externalHint: 'Listed last, and booked by phone or on its own site.',
      approve: 'Approve and list',
      setupIncomplete: "The required set-up steps aren't finished",
      hide: 'Hide the club',
      hideMessage:
        "Players won't find or book it. Existing bookings stay, and its managers are notified.",
      openConsole: "Open the club's console",
      assignManager: 'Assign a manager',
      assignManagerHint: "This account gets the club's calendar, customers and settings at once.",
      reject: 'Reject application',
      rejectMessage:
        'The club stays hidden from players, and its managers are notified. You can still approve it later.',
      kindChanges: {
        external: {
          action: 'Stop booking in the app',
          message:
            'Players will book this club by phone or on its own site, and it is listed last. Its staff no longer see the calendar, customers and reports.',
        },
        managed: {
          action: 'Start booking in the app',
          message:
            "Players can book the club's courts here as soon as it is listed. Its staff must enter or import the bookings that it already has.",
        },
      },
    },
    cities: {
      title: 'Cities',
      hint: 'Players can choose only the cities that are switched on.',
      clubCount: 'Listed clubs: {{clubCount}}',
      deactivate: 'Switch the city off',
      deactivateMessage:
        "Players won't be able to choose this city. Its clubs' links and bookings keep working.",
    },
    administrators: {
      title: 'Administrators',
      add: 'Name an administrator',
      warning:
        'An administrator sees every club and phone number, and can remove other administrators. Check the number.',
      removeMessage: 'Access to Administration ends at once. The account itself stays.',
    },
  },
};
