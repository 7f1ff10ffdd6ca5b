import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/admin.ts';

export default {
  adminActions: {
    adminGranted: 'დაინიშნა ადმინისტრატორი',
    adminRevoked: 'მოიხსნა ადმინისტრატორი',
    clubApproved: 'კლუბი გამოქვეყნდა',
    clubHidden: 'კლუბი დაიმალა',
    clubEdited: 'შეიცვალა კლუბის პარამეტრები',
    clubKindChanged: 'შეიცვალა კლუბის დაჯავშნის წესი',
    externalClubAdded: 'დაემატა გარე კლუბი',
    clubManagerAssigned: 'დაინიშნა კლუბის მენეჯერი',
    clubManagerRemoved: 'მოიხსნა კლუბის მენეჯერი',
    cityActivated: 'ქალაქი გააქტიურდა',
    cityDeactivated: 'ქალაქი გაითიშა',
  },
  errors: {
    phone_has_no_account: 'ამ ნომერზე აქტიური ანგარიში არ არის. სთხოვეთ, ჯერ აპში შევიდეს.',
    club_setup_incomplete:
      'კლუბის მომზადება არ დასრულებულა. ჯავშნების აქ მისაღებად მენეჯერი და ფასებიც სჭირდება.',
    club_has_reservations: 'კლუბს მომავალი ჯავშნები აქვს. ჯერ ისინი გააუქმეთ.',
    last_active_city: 'ერთი ქალაქი მაინც აქტიური უნდა დარჩეს.',
    last_administrator: 'ჯერ სხვა ადმინისტრატორი დანიშნეთ.',
  },
  messages: {
    account: {
      adminGranted: {
        title: 'ახლა ადმინისტრატორი ხართ',
        body: 'ადმინისტრირება პროფილიდან იხსნება.',
      },
    },
  },
  admin: {
    grantAccess: 'წვდომის მინიჭება',
    clubs: {
      title: 'კლუბები',
      search: 'ძებნა სახელით',
      status: 'სტატუსი',
      statuses: {
        pending: 'განაცხადები',
        active: 'აქტიური',
        hidden: 'დამალული',
      },
      empty: 'კლუბები ვერ მოიძებნა',
      emptyHint:
        'მენეჯერები განაცხადს პროფილიდან აგზავნიან. კლუბი, რომელიც ჯავშნებს სხვაგან იღებს, დაამატეთ როგორც გარე კლუბი.',
      addExternal: 'გარე კლუბის დამატება',
      externalHint: 'სიის ბოლოში ჩანს და ტელეფონით ან საკუთარ საიტზე იჯავშნება.',
      approve: 'გამოქვეყნება',
      setupIncomplete: 'აუცილებელი ნაბიჯები არ დასრულებულა',
      hide: 'კლუბის დამალვა',
      hideMessage:
        'მოთამაშეები მას ვეღარ ნახავენ და ვერ დაჯავშნიან. არსებული ჯავშნები დარჩება, მენეჯერები კი შეტყობინებას მიიღებენ.',
      openConsole: 'კლუბის მართვა',
      assignManager: 'მენეჯერის დანიშვნა',
      assignManagerHint:
        'ეს ანგარიში მაშინვე მიიღებს წვდომას კლუბის კალენდარზე, კლიენტებსა და პარამეტრებზე.',
    },
    cities: {
      title: 'ქალაქები',
      hint: 'მოთამაშეები მხოლოდ ჩართულ ქალაქებს ირჩევენ.',
      clubCount: 'აქტიური კლუბები: {{clubCount}}',
      deactivate: 'ქალაქის გათიშვა',
      deactivateMessage:
        'მოთამაშეები ამ ქალაქს ვეღარ აირჩევენ. კლუბების ბმულები და ჯავშნები ძალაში დარჩება.',
    },
    administrators: {
      title: 'ადმინისტრატორები',
      add: 'ადმინისტრატორის დანიშვნა',
      warning:
        'ადმინისტრატორი ხედავს ყველა კლუბსა და ნომერს და შეუძლია სხვა ადმინისტრატორის მოხსნა. შეამოწმეთ ნომერი.',
      removeMessage: 'ადმინისტრირებაზე წვდომა მაშინვე შეწყდება. ანგარიში დარჩება.',
    },
  },
} satisfies Translation<typeof english>;
