import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/matches.ts';

export default {
  errors: {
    opponent_answer_required: 'ამ ანგარიშის დადასტურება ან გასაჩივრება მხოლოდ მეორე გუნდს შეუძლია.',
    match_started: 'ეს მატჩი უკვე დაიწყო.',
    match_cancelled: 'ეს მატჩი გაუქმდა.',
    match_not_played: 'ანგარიშის შეყვანა მატჩის დაწყების შემდეგ შეგიძლიათ.',
    match_overlap: 'ამ დროს უკვე გაქვთ მატჩი.',
    match_has_court: 'ამ მატჩს უკვე აქვს კორტი.',
    booking_has_match: 'ამ ჯავშანზე უკვე შექმნილია მატჩი.',
    booking_unusable_for_match: 'აირჩიეთ დადასტურებული ჯავშანი, რომელსაც ტურნირი არ იყენებს.',
    seat_taken: 'ეს ადგილი ახლახან დაიკავეს.',
    match_guests_not_allowed:
      'სტუმრები მხოლოდ ისეთ ამხანაგურ მატჩებში თამაშობენ, სადაც დონის დადასტურება საჭირო არ არის.',
    result_not_reported: 'ანგარიში ჯერ არავის შეუყვანია.',
    result_already_reported: 'ანგარიში უკვე სხვა მოთამაშემ შეიყვანა.',
    result_changed: 'ანგარიში ახლახან შესწორდა. ხელახლა შეამოწმეთ.',
    result_confirmed: 'ეს შედეგი უკვე დადასტურებულია.',
    result_disputed: 'ეს ანგარიში გასაჩივრებულია. მას ადმინისტრატორი განიხილავს.',
    dispute_not_open: 'ამ მატჩზე ღია დავა არ არის.',
    match_start_out_of_range: 'აირჩიეთ დრო მომდევნო {{horizonDays}} დღის ფარგლებში.',
    match_sport_unavailable: 'აქ ამ სპორტის კორტი არ არის.',
    finished_set_required: 'ერთი სეტი მაინც უნდა იყოს დასრულებული.',
    set_after_match_won: '2–0 მოგების შემდეგ სეტი აღარ თამაშდება. წაშალეთ მესამე სეტი.',
    invalid_set: 'სეტი {{setNumber}} ამ ანგარიშით ვერ დასრულდება.',
    invalid_unfinished_set: 'სეტი {{setNumber}}: მიუთითეთ შუალედური ანგარიში.',
  },
  messages: {
    matches: {
      seatTaken: {
        title: 'თქვენს მატჩს შეუერთდა {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      guestSeated: {
        title: 'თქვენს მატჩს სტუმარი შეუერთდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      full: {
        title: 'თქვენი მატჩი შეივსო',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ოთხივე ადგილი დაკავებულია.',
      },
      seatFreed: {
        title: 'თქვენს მატჩში ადგილი გათავისუფლდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. მოიწვიეთ ახალი მოთამაშე.',
      },
      removed: {
        title: 'ორგანიზატორმა მატჩიდან ამოგწერათ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      courtBooked: {
        title: 'თქვენი მატჩისთვის კორტი დაიჯავშნა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      moved: {
        title: 'თქვენი მატჩის დრო ან კორტი შეიცვალა',
        body: 'ახლა: {{clubName}}, {{startsAt, dateAndTime}}',
      },
      movedWithConflict: {
        title: 'მატჩის დრო შეიცვალა და თქვენი ადგილი გათავისუფლდა',
        body: 'ახლა: {{clubName}}, {{startsAt, dateAndTime}}. ამ დროს სხვა მატჩი გაქვთ.',
      },
      cancelled: {
        title: 'თქვენი მატჩი გაუქმდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      notFilled: {
        title: 'თქვენი მატჩი ვერ შეივსო და გაუქმდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. კორტის ჯავშანი, თუ გქონდათ, ძალაში რჩება.',
      },
      scoreToConfirm: {
        title: 'დაადასტურეთ ანგარიში',
        body: '{{actorName}} თავისი გუნდის ანგარიშად უთითებს: {{score}}. თუ არ გაასაჩივრებთ, 48 საათში ჩაითვლება.',
      },
      resultConfirmed: {
        title: 'შედეგი დადასტურდა: {{score}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      resultDisputed: {
        title: '{{actorName}} ანგარიშს ასაჩივრებს',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. დავას ადმინისტრატორი განიხილავს.',
      },
      resultVoided: {
        title: 'ადმინისტრატორმა შედეგი გააბათილა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. რეიტინგი არ იცვლება.',
      },
    },
    reminders: {
      match: {
        title: 'თქვენი მატჩი იწყება: {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
  adminActions: {
    resultUpheld: 'გასაჩივრებული შედეგი ძალაში დატოვა',
    resultCorrected: 'გასაჩივრებული შედეგი შეასწორა',
    resultVoided: 'გასაჩივრებული შედეგი გააბათილა',
  },
} satisfies Translation<typeof english>;
