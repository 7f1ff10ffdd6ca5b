import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/profiles.ts';

export default {
  profile: {
    title: 'პროფილი',
    edit: 'სახელი და ფოტო',
    name: 'თქვენი სახელი',
    choosePhoto: 'ფოტოს არჩევა',
    removePhoto: 'ფოტოს წაშლა',
    verified: 'დადასტურებული',
    notVerified: 'დაუდასტურებელი',
    reliability: 'სანდოობა',
    ratedMatches: 'მატჩები',
    noRating: 'ამ სპორტში რეიტინგი ჯერ არ არის',
  },
  level: {
    min: 'მინიმალური დონე',
    max: 'მაქსიმალური დონე',
    any: 'ნებისმიერი დონე',
    range: 'დონე {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}',
    verifiedOnly: 'მხოლოდ დადასტურებული',
    verifiedOnlyHint: 'მხოლოდ მოთამაშეები, ვისი დონეც მწვრთნელმა დაადასტურა',
  },
  settings: {
    title: 'პარამეტრები',
    language: 'ენა',
    city: 'ქალაქი',
    signOut: 'გასვლა',
    signOutTitle: 'გსურთ გასვლა?',
    signOutMessage: 'ჯავშნები შენარჩუნდება. ხელახლა შესასვლელად ახალი კოდი დაგჭირდებათ.',
  },
  errors: {
    rating_required: 'ჯერ ამ სპორტში რეიტინგი გჭირდებათ. უპასუხეთ 8 კითხვას.',
    rating_out_of_range:
      'საჭიროა დონე {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}. თქვენი დონეა {{ratingMilli, rating}}.',
    verification_required:
      'მხოლოდ დადასტურებული მოთამაშეებისთვის. სთხოვეთ მწვრთნელს დონის დადასტურება.',
    blocked_by_organiser: 'ამ ორგანიზატორის თამაშებს ვერ შეუერთდებით.',
  },
  welcome: {
    title: 'შევხვდებით კორტზე',
    message: 'პადელი და ჩოგბურთი ზარებისა და საკომისიოს გარეშე.',
  },
} satisfies Translation<typeof english>;
