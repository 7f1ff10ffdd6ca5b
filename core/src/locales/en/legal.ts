export default {
  linkPreviews: {
    appDescription: 'Book padel and tennis courts, join matches and tournaments, and find a coach.',
    bookOnline: 'See free courts and book online',
    coach: 'Coach',
    cancelled: 'Cancelled',
    levels: 'Level {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}',
    matchNames: {
      competitive: 'Competitive match',
      friendly: 'Friendly match',
    },
  },
  legal: {
    terms: 'Terms of use',
    privacyPolicy: 'Privacy policy',
    consent: 'By using the app, you accept the terms of use and the privacy policy.',
    updated: 'Updated {{date}}',
    operator: 'Operator of the service',
    contact: 'Write to us',
  },
};
