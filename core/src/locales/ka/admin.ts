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
} satisfies Translation<typeof english>;
