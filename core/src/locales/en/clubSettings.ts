export default {
  errors: {
    club_application_limit_reached: "You've reached the limit of pending applications ({{limit}}).",
    club_photo_limit_reached: 'The photo limit is {{limit}}. Delete one first.',
    club_court_limit_reached: 'The court limit is {{limit}}, archived ones included.',
    club_invitation_limit_reached: 'The limit of open invitations is {{limit}}. Revoke one first.',
    price_table_limit_reached: 'The limit of scheduled price changes is {{limit}}.',
    court_name_taken: 'Another court, possibly an archived one, has this name.',
    court_sport_locked: "The sport can't change while the court has upcoming bookings.",
    last_club_manager: 'A listed club needs a manager. Invite a colleague first.',
  },
  messages: {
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
        title: 'Invitation to manage a club',
        body: '{{actorName}} invites you to {{clubName}}.',
      },
      invitationAccepted: {
        title: 'Invitation accepted',
        body: '{{actorName}} now manages {{clubName}}.',
      },
      managerAssigned: {
        title: 'You now manage a club',
        body: '{{clubName}} is in your profile.',
      },
      managerRemoved: {
        title: 'Your access to a club has ended',
        body: 'You no longer manage {{clubName}}.',
      },
      lastManagerRemoved: {
        title: 'A club has no manager',
        body: '{{clubName}} is hidden. Assign a manager to list it again.',
      },
    },
  },
};
