export default {
  errors: {
    opponent_answer_required: 'Only the other team can confirm or dispute this score.',
    match_started: 'This match has already started.',
    match_cancelled: 'This match was cancelled.',
    match_not_played: 'You can report the score once the match has started.',
    match_overlap: 'You already have a match at this time.',
    match_has_court: 'This match already has a court.',
    booking_has_match: 'This booking already has a match.',
    booking_unusable_for_match: 'Choose a confirmed booking that no tournament uses.',
    seat_taken: 'Someone has just taken this seat.',
    match_guests_not_allowed:
      "Guests play only in friendly matches that aren't limited to verified players.",
    result_not_reported: 'Nobody has reported the score yet.',
    result_already_reported: 'Another player has already reported the score.',
    result_changed: 'The score has just been corrected. Check it again.',
    result_confirmed: 'This result is already confirmed.',
    result_disputed: 'This score is disputed. An administrator will decide.',
    dispute_not_open: 'This match has no open dispute.',
    match_start_out_of_range: 'Choose a future time within {{horizonDays}} days.',
    match_sport_unavailable: 'There is no court for this sport here.',
    finished_set_required: 'At least one set must be finished.',
    set_after_match_won: 'No set follows a 2–0 win. Remove the third set.',
    invalid_set: "Set {{setNumber}} can't end with this score.",
    invalid_unfinished_set: 'Set {{setNumber}} needs a score from the middle of play.',
  },
  messages: {
    matches: {
      seatTaken: {
        title: '{{actorName}} joined your match',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      guestSeated: {
        title: 'A guest joined your match',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      full: {
        title: 'Your match is full',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. All four seats are taken.',
      },
      seatFreed: {
        title: 'A seat in your match is free again',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Invite someone to fill it.',
      },
      removed: {
        title: 'The organiser removed you from a match',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      courtBooked: {
        title: 'Your match has a court',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      moved: {
        title: 'Your match has a new time or court',
        body: 'Now: {{clubName}}, {{startsAt, dateAndTime}}',
      },
      movedWithConflict: {
        title: 'Your match moved, and your seat was freed',
        body: 'Now: {{clubName}}, {{startsAt, dateAndTime}}. You have another match at that time.',
      },
      cancelled: {
        title: 'Your match was cancelled',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      notFilled: {
        title: "Your match didn't fill and was cancelled",
        body: '{{clubName}}, {{startsAt, dateAndTime}}. A booked court stays booked.',
      },
      scoreToConfirm: {
        title: 'Confirm the score',
        body: '{{actorName}} reported {{score}} for their team. It counts in 48 hours unless you dispute it.',
      },
      resultConfirmed: {
        title: 'Result confirmed: {{score}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      resultDisputed: {
        title: '{{actorName}} disputes the score',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. An administrator will decide.',
      },
      resultVoided: {
        title: 'An administrator voided the result',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. No rating changes.',
      },
    },
    reminders: {
      match: {
        title: 'Your match starts at {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
  adminActions: {
    resultUpheld: 'Upheld a disputed result',
    resultCorrected: 'Corrected a disputed result',
    resultVoided: 'Voided a disputed result',
  },
};
