export default {
  linkPreviews: {
    appDescription: 'Book padel and tennis courts, join matches and tournaments, and find a coach.',
    bookOnline: 'See free courts and book online',
  },
};
