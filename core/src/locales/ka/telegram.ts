import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/telegram.ts';

export default {
  telegram: {
    bot: {
      welcome:
        'დაჯავშნეთ პადელისა და ჩოგბურთის კორტები, იპოვეთ მატჩი, ჩაერთეთ ტურნირში ან ჩაეწერეთ ვარჯიშზე. შეხსენებებს ამ ჩატში მიიღებთ.',
      openApp: 'აპის გახსნა',
    },
    open: 'Telegram-ში გახსნა',
    signInTitle: 'შედით Telegram-ით',
    signInMessage: 'შესასვლელად თქვენი Telegram-ის ანგარიში საკმარისია, პაროლის გარეშე.',
    link: 'Telegram-ის დაკავშირება',
    linkHint: 'გახსენით აპი Telegram-ში და იქ დაადასტურეთ ეს ნომერი.',
    linked: 'Telegram დაკავშირებულია',
    unlink: 'Telegram-თან კავშირის გაუქმება',
    unlinkTitle: 'გავაუქმოთ კავშირი Telegram-თან?',
    unlinkMessage:
      'Telegram-ით ამ ანგარიშში ვეღარ შეხვალთ და ბოტი აღარ მოგწერთ. ჯავშნები და რეიტინგი თქვენს ნომერზე დარჩება.',
    unlinked: 'Telegram-თან კავშირი გაუქმდა',
  },
  telegramCard: {
    share: 'Telegram-ში გაზიარება',
    join: 'შეერთება',
    started: 'დაიწყო',
    unconfirmed: 'დადასტურების მოლოდინში',
    updated: 'განახლდა: {{updatedAt, dateAndTime}}',
    chooseChatHint:
      'გაგზავნეთ ეს მატჩი ჩატში. მეგობრები ერთი შეხებით შემოგიერთდებიან, ბარათი კი თავად განახლდება.',
    chooseChat: 'ჩატის არჩევა',
    openMatchHint: 'ადგილის დასაკავებლად გახსენით მატჩი აპში.',
    joined: 'ადგილი თქვენია! {{clubName}}, {{startsAt, dateAndTime}}',
  },
  errors: {
    invalid_init_data: 'Telegram-მა შესვლა ვერ დაადასტურა. დახურეთ აპი და თავიდან გახსენით.',
    invalid_telegram_contact: 'Telegram-მა ეს ნომერი ვერ დაადასტურა.',
    phone_already_verified: 'თქვენს ანგარიშს უკვე აქვს ტელეფონის ნომერი.',
    phone_account_suspended: 'ამ ნომრის ანგარიში შეჩერებულია.',
    phone_has_other_telegram:
      'ეს ნომერი Telegram-ის სხვა ანგარიშთანაა დაკავშირებული. ჯერ შედით ამ ნომრით Telegram-ის გარეთ და პარამეტრებში გააუქმეთ კავშირი.',
    telegram_is_only_sign_in: 'Telegram შესვლის ერთადერთი გზაა, ამიტომ კავშირს ვერ გააუქმებთ.',
  },
  phoneVerification: {
    title: 'დაადასტურეთ ნომერი',
    reason: 'დაჯავშნისა და თამაშისთვის ტელეფონის ნომერია საჭირო',
    message: 'მას სხვა მოთამაშეები ვერ ხედავენ. თუ ანგარიში უკვე გაქვთ, ნომრით აქაც გახსნით.',
    share: 'ჩემი ნომრის გაზიარება',
    notShared: 'ნომერი არ გაზიარებულა.',
    useCode: 'კოდით დადასტურება',
    codeIntro: 'ამ ნომერზე კოდს გამოგიგზავნით.',
    linkNotice:
      'კოდის შეყვანის შემდეგ Telegram-ის ეს ანგარიში ამ ნომრის ანგარიშში შესვლას შეძლებს.',
  },
  notificationPermission: {
    missing: 'შეტყობინებები გამორთულია',
    allow: 'შეტყობინებების ჩართვა',
  },
} satisfies Translation<typeof english>;
