import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/coaches.ts';

export default {
  coaches: {
    title: 'მწვრთნელები',
    coach: 'მწვრთნელი',
    certified: 'სერტიფიცირებული',
    lessons: 'ვარჯიშები',
    allClubs: 'ყველა კლუბი',
    fromPrice: 'მინიმუმ {{priceTetri, price}} + კორტი',
    pricePlusCourt: '{{priceTetri, price}} + კორტი',
    emptyTitle: 'აქ მწვრთნელები ჯერ არ არიან',
    emptyMessage: 'სცადეთ სხვა სპორტი ან სხვა ქალაქი.',
    lessonType: 'ვარჯიშის ტიპი',
    freeHours: 'თავისუფალი საათები',
    totalsHint: 'ფასში კორტი შედის.',
    externalClubHint: 'კორტი ფასში არ შედის: თავად დაჯავშნეთ კლუბში.',
    noFreeHoursHint: 'სცადეთ სხვა დღე ან ვარჯიშის ტიპი.',
    noLessonTypes: 'ეს მწვრთნელი ვარჯიშებს ჯერ არ სთავაზობს.',
    clubs: 'კლუბები',
    upcomingLessons_one: '{{count}} მომავალი ვარჯიში',
    upcomingLessons_other: '{{count}} მომავალი ვარჯიში',
    lessonsWillBeCancelled:
      'მომავალი ვარჯიშები, რომლებიც გაუქმდება თანხის დაბრუნებით: {{lessonCount}}.',
    searchByName: 'ძებნა სახელით',
    accept: 'მიღება',
    decline: 'უარყოფა',
  },
  clubCoaches: {
    listTitle: 'კლუბის მწვრთნელები',
    asksToTeach: 'სურს ვარჯიშების ჩატარება',
    removeTitle: 'წაიშალოს {{name}} კლუბიდან?',
    declineTitle: 'უარყოფთ ამ მოთხოვნას?',
    declineMessage: 'მწვრთნელი მიიღებს შეტყობინებას და შეძლებს ხელახლა მოთხოვნას.',
    emptyMessage:
      'სერტიფიცირებული მწვრთნელები მოთხოვნას თავიანთი პანელიდან აგზავნიან. მოთხოვნები ამ გვერდზე გამოჩნდება.',
  },
  coachAdmin: {
    externalRequests: 'მოთხოვნები გარე კლუბებში',
    noCoaches: 'მწვრთნელები ან განაცხადები ვერ მოიძებნა',
    certify: 'დამტკიცება',
    decisions: {
      rejected: 'განაცხადის უარყოფა',
      revoked: 'სერტიფიკატის გაუქმება',
    },
    reviewNote: 'მიზეზი, რომელსაც მწვრთნელი ნახავს',
    verifications: 'დონის დადასტურებები',
    noVerifications: 'დადასტურებები ვერ მოიძებნა',
    verifiedBy: 'მწვრთნელი: {{name}}',
    undo: 'დადასტურების გაუქმება',
    undone: 'გაუქმებულია',
    undoTitle: 'გაუქმდეს დადასტურება: {{name}}?',
    undoMessage:
      'მწვრთნელის მიერ შეტანილი ცვლილება გაუქმდება. შემდგომი მატჩების ცვლილებები დარჩება.',
    certifyMessage:
      'სერტიფიცირებულ მწვრთნელს შეუძლია კლუბებში ვარჯიშების ჩატარება და მოთამაშეების დონის დადასტურება.',
  },
  adminActions: {
    coachCertified: 'მწვრთნელი დამტკიცდა',
    coachRejected: 'მწვრთნელის განაცხადი უარყოფილია',
    coachRevoked: 'მწვრთნელის სერტიფიკატი გაუქმდა',
    coachAcceptedAtClub: 'მწვრთნელი კლუბს დაემატა',
    coachRemovedFromClub: 'მწვრთნელი კლუბიდან წაიშალა',
    verificationUndone: 'დონის დადასტურება გაუქმდა',
  },
  errors: {
    invalid_certificate: 'აირჩიეთ PDF ფაილი ან JPEG, PNG ან WebP ფოტო.',
    coach_not_certified: 'ეს მხოლოდ სერტიფიცირებულ მწვრთნელს შეუძლია.',
    sport_not_taught: 'თქვენ ამ სპორტს არ ასწავლით.',
    self_verification: 'თქვენი დონე სხვა მწვრთნელმა უნდა დაადასტუროს.',
    coach_application_decided: 'ამ განაცხადზე გადაწყვეტილება უკვე მიღებულია.',
    verification_superseded: 'ამ მოთამაშეს უფრო ახალი დადასტურება აქვს. ჯერ ის გააუქმეთ.',
    player_phone_required: 'მოთამაშემ ჯერ ტელეფონის ნომერი უნდა დაამატოს.',
  },
  messages: {
    account: {
      coachApplied: {
        title: 'მწვრთნელის ახალი განაცხადი',
        body: '{{actorName}} სერტიფიკატის შემოწმებას ელოდება.',
      },
      coachCertified: {
        title: 'თქვენ სერტიფიცირებული მწვრთნელი ხართ',
        body: 'მიუთითეთ ფასები, კლუბები და საათები, რომ მოთამაშეებმა დაჯავშნა შეძლონ.',
      },
      coachRejected: {
        title: 'თქვენი მწვრთნელის განაცხადი უარყოფილია',
        body: 'შეგიძლიათ ხელახლა სცადოთ სხვა სერტიფიკატით.',
      },
      coachRevoked: {
        title: 'თქვენი მწვრთნელის სერტიფიკატი გაუქმდა',
        body: 'მომავალი ვარჯიშები გაუქმდა და თანხა ბრუნდება.',
      },
      coachAcceptedAtClub: {
        title: 'შეგიძლიათ ავარჯიშოთ: {{clubName}}',
        body: 'მოთამაშეები შეძლებენ თქვენ მიერ გამოქვეყნებული საათების დაჯავშნას.',
      },
      coachRemovedFromClub: {
        title: 'ვერ ავარჯიშებთ: {{clubName}}',
        body: 'იქ დაგეგმილი ვარჯიშები გაუქმდა და თანხა ბრუნდება.',
      },
      levelVerified: {
        title: 'თქვენი დონე დადასტურებულია',
        body: 'დონე: {{ratingMilli, rating}}. მწვრთნელი: {{actorName}}',
      },
      verificationUndone: {
        title: 'თქვენი დონის დადასტურება გაუქმდა',
        body: 'თქვენი რეიტინგი ახლა არის {{ratingMilli, rating}}.',
      },
    },
    clubs: {
      coachRequested: {
        title: 'მწვრთნელის მოთხოვნა: {{clubName}}',
        body: '{{actorName}} თქვენს პასუხს ელოდება.',
      },
    },
  },
} satisfies Translation<typeof english>;
