export default {
  clubPage: {
    title: 'Club page',
    upcoming: 'Coming up',
    noEvents: 'Nothing is planned yet',
    noEventsHint: "The club's open matches, tournaments and classes appear here.",
    createMatch: 'Create a match',
    open: 'See it as players do',
    shareLink: 'Share the link',
    slug: 'Short address',
    slugHint:
      'Use 3 to 40 Latin letters, digits and hyphens. Earlier addresses and printed posters keep working.',
    listProduct: "Show on the club's page",
    productsHint: 'Choose which products players see',
    amenities: 'Amenities',
    chooseAmenities: 'What the club has',
    amenityNames: {
      parking: 'Parking',
      changingRooms: 'Changing rooms',
      showers: 'Showers',
      lockers: 'Lockers',
      cafe: 'Café',
      shop: 'Shop',
      wifi: 'Free Wi-Fi',
      lighting: 'Floodlights',
      heating: 'Heating',
      playground: "Children's area",
      stepFreeAccess: 'Step-free access',
    },
    poster: {
      print: 'Print the poster',
      share: 'Share the poster',
      callsToAction: {
        managed: 'Scan to book a court',
        external: 'Scan to find a game',
      },
      hint: 'Matches, tournaments and coaches. Nothing to install.',
      telegramHint: 'If nothing opened, print it from a browser.',
    },
  },
  errors: {
    club_page_unlisted: 'The short address and the poster are available while the club is listed.',
    club_slug_taken: 'Another club has this address.',
    club_slug_limit_reached:
      'A club can have {{limit}} addresses. Choose one of your earlier ones.',
  },
};
