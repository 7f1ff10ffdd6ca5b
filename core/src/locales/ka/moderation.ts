import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/moderation.ts';

export default {
  safety: {
    report: 'საჩივრის გაგზავნა',
    reason: 'რა მოხდა?',
    reasons: {
      profile: 'შეურაცხმყოფელი სახელი, ფოტო ან ტექსტი',
      abuse: 'შეურაცხყოფა ან შევიწროება',
      cheating: 'ყალბი შედეგი ან დონე',
      spam: 'სპამი ან თაღლითობა',
      other: 'სხვა',
    },
    chooseReason: 'აირჩიეთ მიზეზი',
    comment: 'დეტალები (არასავალდებულო)',
    commentHint: 'საჩივარს მხოლოდ ადმინისტრატორები ხედავენ.',
    send: 'გაგზავნა',
    sent: 'საჩივარი გაიგზავნა',
    block: 'დაბლოკვა',
    blockTitle: 'დავბლოკოთ ეს მოთამაშე?',
    blockMessage:
      'ის ვეღარ ჩაეწერება თქვენს მატჩებში, ტურნირებსა და ვარჯიშებზე. უკვე დაკავებული ადგილები დარჩება.',
    unblock: 'განბლოკვა',
    unblockPlayer: 'განბლოკვა: {{name}}',
    blockedPlayers: 'დაბლოკილები',
    noBlocks: 'არავინ დაგიბლოკავთ',
    noBlocksHint: 'დაბლოკეთ მოთამაშე მისი პროფილიდან, რომ თქვენს თამაშებში ვეღარ ჩაეწეროს.',
  },
  moderation: {
    reports: {
      title: 'საჩივრები',
      open: 'ღია',
      closed: 'დახურული',
      empty: 'საჩივრები არ არის',
      emptyHint: 'საჩივრები მოთამაშის ან მწვრთნელის პროფილიდან იგზავნება.',
      sender: 'ავტორი: {{name}}',
      close: 'საჩივრის დახურვა',
    },
    users: {
      title: 'მომხმარებლები',
      search: 'სახელი, ტელეფონი ან იდენტიფიკატორი',
      empty: 'ვერავინ მოიძებნა',
      emptyHint: 'სცადეთ სახელის ან ნომრის ნაწილი.',
      account: 'ანგარიში',
      administrator: 'ადმინისტრატორი',
      suspended: 'შეჩერებული',
      joined: 'რეგისტრაცია',
      remove: {
        name: 'სახელის წაშლა',
        photo: 'ფოტოს წაშლა',
        bio: 'მწვრთნელის აღწერის წაშლა',
      },
      removeMessage: 'აღდგენა შეუძლებელია. მომხმარებელს ეცნობება და ახლის დამატებას შეძლებს.',
      suspend: 'შეჩერება',
      suspendMessage: 'მომხმარებელი ვეღარ შევა. მისი გადახდილი ჯავშნები და ვარჯიშები დარჩება.',
      removeSuspension: 'წვდომის აღდგენა',
      deleteWarning:
        'ანგარიში მხოლოდ მფლობელის თხოვნით წაშალეთ და დარწმუნდით, რომ ნომერი მისია. აღდგენა შეუძლებელია.',
    },
    deletions: {
      title: 'წაშლილი ანგარიშები',
      empty: 'წაშლილი ანგარიშები არ არის',
      emptyHint: 'მფლობელის თხოვნით წასაშლელად მოძებნეთ ის განყოფილებაში „მომხმარებლები“.',
      byOwner: 'წაშალა მფლობელმა',
      byAdmin: 'მოთხოვნით წაშალა: {{name}}',
    },
    log: {
      title: 'ჟურნალი',
      empty: 'ჩანაწერები ჯერ არ არის',
      serverCommand: 'სერვერის ბრძანება',
    },
  },
  adminActions: {
    reportClosed: 'საჩივარი დაიხურა',
    nameRemoved: 'სახელი წაიშალა',
    photoRemoved: 'ფოტო წაიშალა',
    bioRemoved: 'მწვრთნელის აღწერა წაიშალა',
    userSuspended: 'ანგარიში შეჩერდა',
    suspensionLifted: 'წვდომა აღდგა',
    userDeleted: 'ანგარიში მოთხოვნით წაიშალა',
  },
  effects: {
    seatWithdrawn: 'მატჩში ადგილი თავისუფლდება: {{startsAt, dateAndTime}}',
    entryWithdrawn: 'ტურნირში მონაწილეობა უქმდება: {{startsAt, dateAndTime}}',
  },
  errors: {
    report_limit_reached: 'განხილვას ელოდება თქვენი {{limit}} საჩივარი. ჯერ პასუხს დაელოდეთ.',
    administrator_not_suspendable: 'ჯერ ადმინისტრატორის როლი მოუხსენით.',
  },
  messages: {
    account: {
      playerReported: {
        title: 'ახალი საჩივარი',
        body: 'მოთამაშეზე საჩივარი განხილვას ელოდება.',
      },
      reportClosed: {
        title: 'თქვენი საჩივარი განხილულია',
        body: 'გმადლობთ, რომ შეგვატყობინეთ.',
      },
      nameRemoved: {
        title: 'თქვენი სახელი წაიშალა',
        body: 'ის გამოყენების პირობებს არღვევდა. შეიყვანეთ სხვა.',
      },
      photoRemoved: {
        title: 'თქვენი ფოტო წაიშალა',
        body: 'ის გამოყენების პირობებს არღვევდა. შეგიძლიათ სხვა დაამატოთ.',
      },
      bioRemoved: {
        title: 'მწვრთნელის აღწერა წაიშალა',
        body: 'ის გამოყენების პირობებს არღვევდა. შეგიძლიათ ახალი დაწეროთ.',
      },
    },
  },
} satisfies Translation<typeof english>;
