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
  },
  errors: {
    phone_has_no_account: 'No active account has this number. Ask the person to sign in first.',
    club_setup_incomplete:
      "The club's set-up isn't finished. To take bookings here it also needs a manager and prices.",
    club_has_reservations: 'The club has upcoming bookings. Cancel them first.',
    last_active_city: 'At least one city must stay active.',
    last_administrator: 'Name another administrator first.',
  },
  messages: {
    account: {
      adminGranted: {
        title: 'You are now an administrator',
        body: 'Open Administration from your profile.',
      },
    },
  },
};
