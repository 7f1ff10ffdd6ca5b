import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubSettings.ts';

export default {
  errors: {
    club_application_limit_reached: 'განსახილველი განაცხადების ლიმიტი ({{limit}}) ამოწურულია.',
    club_photo_limit_reached: 'ფოტოების ლიმიტია {{limit}}. ჯერ ერთი წაშალეთ.',
    club_court_limit_reached: 'კორტების ლიმიტია {{limit}}, დაარქივებულების ჩათვლით.',
    club_invitation_limit_reached: 'მოწვევების ლიმიტია {{limit}}. ჯერ ერთი გააუქმეთ.',
    price_table_limit_reached: 'ფასის დაგეგმილი ცვლილებების ლიმიტია {{limit}}.',
    court_name_taken: 'ეს სახელი სხვა კორტს აქვს, შესაძლოა დაარქივებულს.',
    court_sport_locked: 'სპორტი ვერ შეიცვლება, სანამ კორტზე მომავალი ჯავშნებია.',
    last_club_manager: 'გამოქვეყნებულ კლუბს მენეჯერი სჭირდება. ჯერ კოლეგა მოიწვიეთ.',
  },
  messages: {
    clubs: {
      applied: {
        title: 'კლუბის ახალი განაცხადი',
        body: '{{clubName}}, განმცხადებელი: {{actorName}}',
      },
      readyForApproval: {
        title: 'კლუბი მზადაა დასამტკიცებლად',
        body: '{{clubName}}: მომზადება დასრულდა.',
      },
      approved: {
        title: 'თქვენი კლუბი გამოქვეყნდა',
        body: 'მოთამაშეები უკვე ხედავენ კლუბს {{clubName}}.',
      },
      hidden: {
        title: 'თქვენი კლუბი არ არის გამოქვეყნებული',
        body: 'ადმინისტრატორმა მოთამაშეებისთვის დამალა კლუბი {{clubName}}.',
      },
      invited: {
        title: 'მოწვევა კლუბის სამართავად',
        body: '{{actorName}} გიწვევთ კლუბში {{clubName}}.',
      },
      invitationAccepted: {
        title: 'მოწვევა მიღებულია',
        body: '{{actorName}} ახლა მართავს კლუბს {{clubName}}.',
      },
      managerAssigned: {
        title: 'ახლა კლუბის მენეჯერი ხართ',
        body: '{{clubName}} თქვენს პროფილშია.',
      },
      managerRemoved: {
        title: 'კლუბზე წვდომა შეწყდა',
        body: 'აღარ მართავთ კლუბს {{clubName}}.',
      },
      lastManagerRemoved: {
        title: 'კლუბს მენეჯერი არ ჰყავს',
        body: '{{clubName}} დამალულია. გამოსაქვეყნებლად დანიშნეთ მენეჯერი.',
      },
    },
  },
} satisfies Translation<typeof english>;
