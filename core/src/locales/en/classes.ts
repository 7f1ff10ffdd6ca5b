export default {
  classes: {
    title: 'Classes',
    thisWeek: 'Classes this week',
    seeAll: 'See all {{countText}}',
    emptyTitle: 'No classes yet',
    emptyMessage: 'Look at another week, or book a lesson with a coach.',
    spotsLeft_one: '{{count}} spot left',
    spotsLeft_other: '{{count}} spots left',
    full: 'Full',
    joined: "You're in",
    pricePerPerson: 'Price per person',
    courtIncluded: 'You pay nothing for the court.',
    students: 'Students',
    noStudents: 'Nobody has signed up yet.',
    weeks: 'Every week',
    minimum:
      'With fewer than {{minStudents}} signed up on {{minimumCheckAt, dateAndTime}}, the class is cancelled and refunded.',
    enroll: 'Take a spot for {{priceTetri, price}}',
    openSpot: 'Open my spot',
    confirmed: 'Spot confirmed',
    cancel: 'Give up my spot',
    cancelTitle: 'Give up your spot?',
    keep: 'Keep my spot',
    form: {
      title: 'Schedule a class',
      name: 'Title',
      namePlaceholder: 'First steps in padel',
      maxStudents: 'Spots',
      minStudents: 'Minimum',
      minimumHint:
        'A class below its minimum at {{time}} the day before is cancelled, and its court costs nothing. One that you schedule after that has no minimum.',
      priceHint: 'Students pay only this. The court is your own cost.',
      courtCost: 'You pay the club for the court',
      courtTotal: 'The court costs you {{priceTetri, price}} in all.',
      lateFee: "Cancelling less than {{hours}} h ahead costs the court's price.",
      submit_one: 'Schedule {{count}} class',
      submit_other: 'Schedule {{count}} classes',
    },
    coach: {
      addStudent: 'Add a student',
      addFor: 'Add for {{priceTetri, price}}',
      invite: 'Invite students',
      attendance: 'Who came',
      ignoreMinimum: 'Hold it anyway',
      edit: 'Edit class',
      move: 'Change time',
      moveHint:
        'Students who use the app are notified, and can cancel for free for at least 24 hours or until the start. Tell those whom you added by name.',
      newPriceHint: 'Students who already have a spot keep their price.',
      cancel: 'Cancel class',
      cancelHint: 'Students who use the app are notified. Tell those whom you added by name.',
      removeStudent: 'Remove from the class',
    },
  },
  statement: {
    orderKinds: {
      class: 'Court for a class',
      enrollment: 'Spot in a class',
    },
  },
  clubSettings: {
    hours: {
      kinds: {
        class: 'Class',
      },
    },
  },
  lessons: {
    studentCount: 'Students',
    students: 'Students: {{studentCount}}',
    extraStudentPrice: '{{priceTetri, price}} per extra student',
  },
  coaches: {
    languages: 'Languages you teach in',
  },
  coachConsole: {
    prices: {
      extraStudent: 'Price per extra student',
      extraStudentHint:
        'Optional. With it, a student can bring up to {{limit}} partners and pays one total.',
    },
    earnings: {
      classCourtTetri: 'Cost of courts for classes',
      classCourtDueTetri: 'Still to pay for those courts',
      enrollmentCount: 'Spots in classes',
    },
  },
  series: {
    conflicts: {
      busy: "You're teaching",
    },
  },
  calendar: {
    legend: {
      coaching: 'Lesson or class',
    },
    class: {
      students: 'Class {{playerCount}}/{{maxPlayers}}',
      cancel: 'Cancel class',
      cancelMessage: 'The court becomes free, and the coach and the students are notified.',
    },
  },
  clubReport: {
    kinds: {
      class: 'Courts for classes',
    },
  },
  effects: {
    classOverlaps: 'You teach a class then: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    enrollmentOverlaps:
      'You already have a class then: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    classOrderCancelled: 'Cancels the class: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    enrollmentOrderCancelled:
      'Cancels the spot in a class: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    classCourtAssigned:
      'Reserves {{courtName}} for a class, at no charge: {{name}}, {{startsAt, dateAndTime}}',
    classMoved: 'Moves from {{startsAt, dateAndTime}} to {{newStartsAt, dateAndTime}}',
    classMovedAndRepriced:
      'Moves from {{startsAt, dateAndTime}} to {{newStartsAt, dateAndTime}}. The court costs {{priceTetri, price}} instead of {{previousPriceTetri, price}}',
    classNotMoved: 'Stays, because its new time is not available: {{startsAt, dateAndTime}}',
    fullClassSkipped: 'Skips a week that is full: {{startsAt, dateAndTime}}',
  },
  errors: {
    class_full: 'This class is full.',
    class_cancelled: 'This class is cancelled.',
    class_started: 'This class has already started.',
    already_enrolled: 'This student already has a spot in the class.',
    class_has_more_students: 'More students than that already have a spot.',
    class_move_deadline_passed:
      'Free cancellation of the court has ended, so this class can no longer be moved.',
    class_move_limit_reached:
      'This class has reached the limit of moves ({{limit}}). Cancel it and schedule another.',
    class_limit_reached:
      'Your upcoming classes can last up to {{limit}} hours in all. Schedule fewer weeks, or ask the club to mark you as trusted.',
    lapsed_class_limit_reached:
      "Your recent classes didn't fill. Until one takes place, your upcoming classes can last up to {{limit}} hours in all. Schedule fewer weeks, or ask the club to mark you as trusted.",
    enrollment_limit_reached:
      "You've reached the limit of unpaid spots in classes ({{limit}}). Pay for this one by card, or pay for or give up another.",
  },
  messages: {
    lessons: {
      addedToClass: {
        title: '{{actorName}} added you to a class',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      addedToClasses: {
        title: '{{actorName}} added you to a weekly class',
        body: '{{clubName}}. Weeks: {{weekCount}}. The first: {{startsAt, dateAndTime}}',
      },
      classBelowMinimum: {
        title: 'Your class is cancelled',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Too few students signed up.',
      },
      classCancelled: {
        title: 'Your class is cancelled',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classesCancelled: {
        title: 'Classes cancelled: {{classCount}}',
        body: '{{clubName}}. The first: {{startsAt, dateAndTime}}',
      },
      classCourtChanged: {
        title: 'Your class has a new court',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{courtName}}',
      },
      classMoved: {
        title: 'Your class has a new time',
        body: '{{clubName}}, {{startsAt, dateAndTime}} instead of {{previousStartsAt, dateAndTime}}. You can cancel for free.',
      },
      classesMoved: {
        title: 'Classes with a new time: {{classCount}}',
        body: '{{clubName}}. The first: {{startsAt, dateAndTime}} instead of {{previousStartsAt, dateAndTime}}. You can cancel for free.',
      },
      classJoined: {
        title: '{{actorName}} joined your class',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classLeft: {
        title: 'A student left your class',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classPaymentReceived: {
        title: 'Payment received: you have a spot in the class',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classSpotAvailable: {
        title: 'A spot in a class is free',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. The first to take it has it.',
      },
      emptyClassesCancelled: {
        title: 'Empty classes cancelled: {{classCount}}',
        body: "Your recent classes didn't fill, so the courts of later ones without students are free again, at no charge.",
      },
      removedFromClass: {
        title: 'Your spot in a class is cancelled',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      removedFromClasses: {
        title: 'Your spot in a weekly class is cancelled',
        body: '{{clubName}}. Weeks: {{weekCount}}. The first: {{startsAt, dateAndTime}}',
      },
      seriesConfirmed: {
        title: 'Weekly lessons with {{actorName}}',
        body: '{{clubName}}. Weeks: {{weekCount}}. The first: {{startsAt, dateAndTime}}',
      },
      seriesCancelled: {
        title: 'Your weekly lessons are cancelled',
        body: '{{clubName}}. Weeks: {{weekCount}}. The first: {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      courtReservedByCoach: {
        title: 'A coach has booked a court at {{clubName}}',
        body: '{{startsAt, dateAndTime}}. Weeks: {{weekCount}}. Coach: {{actorName}}.',
      },
    },
    reminders: {
      class: {
        title: 'Your class starts at {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
};
