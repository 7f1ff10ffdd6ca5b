export default {
  coaches: {
    title: 'Coaches',
    coach: 'Coach',
    certified: 'Certified',
    lessons: 'Lessons',
    allClubs: 'All clubs',
    fromPrice: 'From {{priceTetri, price}} + court',
    pricePlusCourt: '{{priceTetri, price}} + court',
    emptyTitle: 'No coaches here yet',
    emptyMessage: 'Try the other sport or another city.',
    lessonType: 'Lesson type',
    freeHours: 'Free hours',
    totalsHint: 'Prices include the court.',
    externalClubHint: "The court isn't included: book it with the club yourself.",
    noFreeHoursHint: 'Try another day or lesson type.',
    noLessonTypes: 'This coach offers no lessons yet.',
    clubs: 'Clubs',
    upcomingLessons_one: '{{count}} upcoming lesson',
    upcomingLessons_other: '{{count}} upcoming lessons',
    lessonsWillBeCancelled: 'Upcoming lessons to be cancelled and refunded: {{lessonCount}}.',
    searchByName: 'Search by name',
    accept: 'Accept',
    decline: 'Decline',
  },
  clubCoaches: {
    listTitle: 'Coaches at the club',
    asksToTeach: 'Asks to teach',
    removeTitle: 'Remove {{name}} from the club?',
    declineTitle: 'Decline this request?',
    declineMessage: 'The coach is notified and can ask again.',
    emptyMessage:
      'Certified coaches ask to teach here from their coach console. Their requests appear on this page.',
  },
  coachAdmin: {
    externalRequests: 'Requests at external clubs',
    noCoaches: 'No coaches or applications found',
    certify: 'Certify',
    decisions: {
      rejected: 'Reject application',
      revoked: 'Revoke certificate',
    },
    reviewNote: 'Reason, shown to the coach',
    verifications: 'Verifications',
    noVerifications: 'No verifications found',
    verifiedBy: 'Coach: {{name}}',
    undo: 'Undo verification',
    undone: 'Undone',
    undoTitle: 'Undo the verification of {{name}}?',
    undoMessage:
      "The coach's change to the rating is removed. Changes from matches since then stay.",
    certifyMessage: "A certified coach can join clubs, give lessons and confirm players' levels.",
  },
  adminActions: {
    coachCertified: 'Certified a coach',
    coachRejected: 'Rejected a coach application',
    coachRevoked: "Revoked a coach's certificate",
    coachAcceptedAtClub: 'Accepted a coach at a club',
    coachRemovedFromClub: 'Removed a coach from a club',
    verificationUndone: 'Undid a verification',
  },
  errors: {
    invalid_certificate: 'Choose a PDF, or a JPEG, PNG or WebP photo.',
    coach_not_certified: 'Only a certified coach can do this.',
    sport_not_taught: "You don't teach this sport.",
    self_verification: 'Another coach must confirm your level.',
    coach_application_decided: 'This application has already been decided.',
    verification_superseded: 'This player has a newer verification. Undo that one first.',
    player_phone_required: 'This player must add a phone number first.',
  },
  messages: {
    account: {
      coachApplied: {
        title: 'New coach application',
        body: '{{actorName}} is waiting for a certificate review.',
      },
      coachCertified: {
        title: 'You are a certified coach',
        body: 'Set your prices, clubs and hours so that players can book you.',
      },
      coachRejected: {
        title: 'Your coach application was rejected',
        body: 'You can apply again with another certificate.',
      },
      coachRevoked: {
        title: 'Your coach certificate was revoked',
        body: 'Your upcoming lessons are cancelled and refunded.',
      },
      coachAcceptedAtClub: {
        title: 'You can teach at {{clubName}}',
        body: 'Players can book the hours that you publish there.',
      },
      coachRemovedFromClub: {
        title: "You can't teach at {{clubName}}",
        body: 'Any upcoming lessons there are cancelled and refunded.',
      },
      levelVerified: {
        title: 'Your level is verified',
        body: 'Coach {{actorName}} confirmed level {{ratingMilli, rating}}.',
      },
      verificationUndone: {
        title: 'A verification of your level was undone',
        body: 'Your rating is now {{ratingMilli, rating}}.',
      },
    },
    clubs: {
      coachRequested: {
        title: 'A coach asks to teach at {{clubName}}',
        body: '{{actorName}} is waiting for your answer.',
      },
    },
  },
};
