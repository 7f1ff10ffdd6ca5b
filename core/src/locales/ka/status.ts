import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/status.ts';

export default {
  status: {
    title: 'მდგომარეობა',
    refresh: 'განახლება',
    noIncidents: 'ღია ინციდენტები არ არის',
    noIncidentsHint:
      'ადმინისტრატორები შეტყობინებას იღებენ, როცა შეფერხება იწყება და როცა გამოსწორდება.',
    since: 'დაიწყო: {{timestamp, dateAndTime}}',
    dismiss: 'მოხსნა',
    dismissTitle: 'მოიხსნას ეს ინციდენტი?',
    dismissMessage: 'გადახდა {{subject}} აქ აღარ გამოჩნდება. ამით თანხა არ ბრუნდება.',
    services: 'სერვისები',
    service: 'სერვისი',
    lastSuccess: 'ბოლო წარმატება',
    lastFailure: 'ბოლო შეცდომა',
    failuresInRow: 'შეცდომა ზედიზედ: {{failureCount}}',
    components: {
      bank: 'ბანკი',
      smsCodes: 'კოდები SMS-ით',
      telegramCodes: 'კოდები Telegram-ით',
      push: 'ფუშ-შეტყობინებები',
      telegramBot: 'Telegram-ის ბოტი',
      mail: 'ელფოსტა',
      photos: 'ფოტოების საცავი',
    },
    states: {
      disabled: 'არ არის გამართული',
      unused: 'ჯერ არ გამოყენებულა',
      working: 'მუშაობს',
      unstable: 'ბოლო მოთხოვნა ვერ შესრულდა',
      failing: 'შეფერხებაა',
    },
    failedJobs: 'ჩაშლილი ამოცანები',
    jobs: 'ფონური ამოცანები',
    job: 'ამოცანა',
    lastHour: 'ბოლო საათში',
    queueAge: 'რიგის დაყოვნება',
    waitingJobs: 'ამოცანა რიგში: {{jobCount}}',
    unreadableQueue: 'რიგი მიუწვდომელია',
    photoSpace: 'ადგილი ფოტოებისთვის',
    gigabytes: '{{size}} გბ',
    freeOf: 'თავისუფალია, სულ {{size}} გბ',
    unwritable: 'ფოტოები არ ინახება',
    codeTotals: {
      georgianNumbers: 'კოდები ახალ ქართულ ნომრებზე',
      foreignNumbers: 'კოდები ახალ უცხოურ ნომრებზე',
    },
    codeLimit: 'ლიმიტი 24 საათში: {{limit}}',
    crashes: 'აპის ბოლო შეცდომები',
    noCrashes: 'ბოლო 30 დღეში აპის შეცდომა არ დაფიქსირებულა.',
    reportCount: 'შემთხვევა: {{reportCount}}',
    lastReport: 'ბოლო შემთხვევა',
    error: 'შეცდომა',
    platform: 'პლატფორმა',
    platforms: { ios: 'iOS', android: 'Android', web: 'ბრაუზერი', telegram: 'Telegram' },
    incidents: {
      bank: 'ბანკის მუშაობა შეფერხებულია',
      smsCodes: 'კოდები SMS-ით არ იგზავნება',
      telegramCodes: 'კოდები Telegram-ით არ იგზავნება',
      push: 'ფუშ-შეტყობინებები არ იგზავნება',
      telegramBot: 'Telegram-ის ბოტი არ მუშაობს',
      mail: 'ელფოსტა არ იგზავნება',
      photos: 'ფოტოების საცავი მიუწვდომელია ან თითქმის სავსეა',
      refunds: 'ბარათზე თანხის დაბრუნება ვერ ხერხდება',
      failedJobs: 'ფონური ამოცანები ჩაიშალა',
      jobQueue: 'ფონური ამოცანები იგვიანებს',
      appCrashes: 'აპში შეცდომები ხდება',
      signInCodes: 'შესვლის კოდების დღიური ლიმიტი იწურება',
      unknownPayment: 'ბანკმა უცნობი გადახდა გვაცნობა',
    },
    hints: {
      bank: 'ბარათით გადახდა და თანხის დაბრუნება შეიძლება ვერ შესრულდეს. შეამოწმეთ ბანკის სერვისი და წვდომის გასაღებები.',
      smsCodes:
        'მოთამაშეები შეიძლება ვერ შევიდნენ. შეამოწმეთ SMS-ის პროვაიდერის ბალანსი და გასაღები.',
      telegramCodes: 'მოთამაშეები შეიძლება ვერ შევიდნენ. შეამოწმეთ Telegram-ის ბალანსი და ტოკენი.',
      push: 'შეხსენებები და ცვლილებები შეიძლება ტელეფონებზე არ მივიდეს. შეამოწმეთ შეტყობინებების სერვისი და მისი ტოკენი.',
      telegramBot:
        'შეხსენებები და ცვლილებები შეიძლება Telegram-ში არ მივიდეს. შეამოწმეთ ბოტის ტოკენი.',
      mail: 'ადმინისტრატორებს წერილები არ ეგზავნებათ. შეამოწმეთ ფოსტის სერვერი.',
      photos:
        'ახალი ფოტოები შეიძლება არ შეინახოს. შეამოწმეთ დისკზე თავისუფალი ადგილი და წვდომის უფლებები.',
      refunds:
        'მოთამაშე 3 წარუმატებელი მცდელობის შემდეგ ისევ ელოდება თანხას. გახსენით „შეფერხებული დაბრუნებები“.',
      failedJobs: 'სამუშაოს ნაწილი არ შესრულდა. მიზეზი სერვერის ჟურნალშია.',
      jobQueue:
        'შეტყობინებები, შეხსენებები და თანხის დაბრუნება იგვიანებს. შეამოწმეთ ჟურნალი და გადატვირთეთ სერვერი.',
      appCrashes: '15 წუთში შეცდომა რამდენიმე მოწყობილობაზე დაფიქსირდა. აცნობეთ დეველოპერებს.',
      signInCodes:
        'დღიური ლიმიტის 80% გამოყენებულია. ამოწურვისას ახალი მოთამაშეები ვერ შევლენ. გაზარდეთ ლიმიტი, თუ მოთხოვნა რეალურია.',
      unknownPayment:
        'გადახდა {{subject}} მონაცემთა ბაზაში არ არის. მოძებნეთ ის ბანკის პორტალზე და, თუ გადახდილია, დააბრუნეთ თანხა.',
    },
  },
  adminActions: { unknownPaymentDismissed: 'უცნობი გადახდის ინციდენტი მოიხსნა' },
  messages: {
    account: {
      incidentOpened: { title: '$t(status.incidents.{{kind}})', body: '$t(status.hints.{{kind}})' },
      incidentResolved: {
        title: 'გამოსწორდა: $t(status.incidents.{{kind}})',
        body: 'პრობლემა 10 წუთია აღარ განმეორებულა.',
      },
    },
  },
} satisfies Translation<typeof english>;
