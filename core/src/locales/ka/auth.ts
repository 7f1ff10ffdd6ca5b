import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/auth.ts';

export default {
  auth: {
    signIn: 'შესვლა',
    intro: 'შედით ან შექმენით ანგარიში ტელეფონის ნომრით. კოდს გამოგიგზავნით.',
    phone: 'ტელეფონის ნომერი',
    phoneHint: 'უცხოური ნომერი დაიწყეთ +-ით და ქვეყნის კოდით. ასეთ ნომერზე კოდი Telegram-ში მოვა.',
    sendCode: 'კოდის გაგზავნა',
    enterCode: 'შეიყვანეთ კოდი',
    codeSent: 'კოდი გაიგზავნა ნომერზე {{phone}}. ის 5 წუთი მოქმედებს.',
    code: 'ექვსნიშნა კოდი',
    resend: 'ახალი კოდის გაგზავნა',
    resendIn: 'ახალი კოდი {{seconds}} წამში',
    codeMessage: 'Padel Tennis Booking-ის კოდი: {{code}}. არავის გაუზიაროთ.',
  },
  onboarding: {
    welcome: 'მოგესალმებით',
    nameHint: 'ამ სახელს კლუბები და სხვა მოთამაშეები ხედავენ.',
    mainSport: 'თქვენი მთავარი სპორტი',
    questionnaireIntro: 'შემდეგ 8 მოკლე კითხვა თქვენს საწყის რეიტინგს განსაზღვრავს.',
    yourLevel: 'თქვენი დონე',
    ratingHint: 'რეიტინგი 1.00-დან 7.00-მდეა და ყოველი სარეიტინგო მატჩის შემდეგ იცვლება.',
    cityQuestion: 'სად თამაშობთ?',
    location: 'მდებარეობა',
    locationTitle: 'ჯერ უახლოესი კორტები ნახეთ',
    locationMessage:
      'მდებარეობა ამ მოწყობილობაზე რჩება. მის გარეშე მანძილი არ ჩანს და კლუბები ქალაქის ცენტრიდან ლაგდება.',
    allowLocation: 'მდებარეობის გამოყენება',
  },
  device: { calendarDenied: 'დაუშვით კალენდარზე წვდომა ტელეფონის პარამეტრებში.' },
  errors: {
    invalid_phone: 'ტელეფონის ნომერი არასწორია.',
    invalid_code: 'კოდი არასწორია. შეამოწმეთ და სცადეთ ხელახლა.',
    code_expired: 'კოდი აღარ მოქმედებს. მოითხოვეთ ახალი.',
    code_attempts_exceeded: 'ძალიან ბევრი არასწორი მცდელობა. მოითხოვეთ ახალი კოდი.',
    code_resend_too_soon: 'ახალი კოდის მოთხოვნას {{retryAfterSeconds}} წამში შეძლებთ.',
    code_limit_reached: 'მოთხოვნილია ძალიან ბევრი კოდი. სცადეთ მოგვიანებით.',
    account_suspended: 'ეს ანგარიში შეჩერებულია.',
    phone_required: 'ჯერ დაადასტურეთ ტელეფონის ნომერი.',
    sign_in_unavailable: 'შესვლა მიუწვდომელია, სცადეთ ხელახლა',
    phone_unreachable:
      'ამ ნომერზე კოდს ვერ ვაგზავნით. შეამოწმეთ ან სხვა მობილურის ნომერი გამოიყენეთ.',
  },
} satisfies Translation<typeof english>;
