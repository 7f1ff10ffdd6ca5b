export default {
  profile: {
    title: 'Profile',
    edit: 'Name and photo',
    name: 'Your name',
    choosePhoto: 'Choose photo',
    removePhoto: 'Remove photo',
    verified: 'Verified',
    notVerified: 'Not verified',
    reliability: 'Reliability',
    ratedMatches: 'Rated matches',
    noRating: 'No rating in this sport yet',
  },
  level: {
    min: 'Lowest level',
    max: 'Highest level',
    any: 'Any level',
    range: 'Level {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}',
    verifiedOnly: 'Verified only',
    verifiedOnlyHint: 'Only players whose level a coach has confirmed',
  },
  settings: {
    title: 'Settings',
    language: 'Language',
    city: 'City',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: "Your bookings stay. You'll need a new code to sign in again.",
  },
  errors: {
    rating_required: 'You need a rating in this sport first. It takes 8 questions.',
    rating_out_of_range:
      'This is for levels {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}. Yours is {{ratingMilli, rating}}.',
    verification_required: 'Only for verified players. Ask a coach to confirm your level.',
    blocked_by_organiser: "You can't join this organiser's games.",
  },
  welcome: {
    title: 'See you on court',
    message: 'Padel and tennis. No calls, no booking fee.',
  },
};
