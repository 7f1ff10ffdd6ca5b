export default {
  telegram: {
    bot: {
      welcome:
        'Book padel and tennis courts, find a match, enter a tournament or take a lesson. Your reminders will arrive in this chat.',
      openApp: 'Open the app',
    },
    open: 'Open in Telegram',
    signInTitle: 'Sign in with Telegram',
    signInMessage: 'Your Telegram account signs you in, with no password.',
    link: 'Link Telegram',
    linkHint: 'Open the app in Telegram and confirm this phone number there.',
    linked: 'Telegram is linked',
    unlink: 'Unlink Telegram',
    unlinkTitle: 'Unlink Telegram?',
    unlinkMessage:
      'Telegram will no longer sign you in, and the bot will stop messaging you. Your bookings and rating stay with your phone number.',
    unlinked: 'Telegram is unlinked',
  },
  telegramCard: {
    share: 'Share to Telegram',
    join: 'Join',
    started: 'Started',
    unconfirmed: 'Awaiting confirmation',
    updated: 'Updated {{updatedAt, dateAndTime}}',
    chooseChatHint:
      'Post this match in a chat. Your friends join with one tap, and the card stays up to date.',
    chooseChat: 'Choose a chat',
    openMatchHint: 'To take a seat, open the match in the app.',
    joined: "You're in! {{clubName}}, {{startsAt, dateAndTime}}",
  },
  errors: {
    invalid_init_data: "Telegram couldn't confirm your sign-in. Close the app and open it again.",
    invalid_telegram_contact: "Telegram couldn't confirm this number.",
    phone_already_verified: 'Your account already has a phone number.',
    phone_account_suspended: 'The account with this number is suspended.',
    phone_has_other_telegram:
      'This number is linked to another Telegram account. Sign in with the number outside Telegram and unlink it in Settings first.',
    telegram_is_only_sign_in: "Telegram is the only way to sign in, so it can't be unlinked.",
  },
  phoneVerification: {
    title: 'Confirm your number',
    reason: 'You need a phone number to book or join a game',
    message:
      'Other players never see it. If you already have an account, your number opens it here too.',
    share: 'Share my phone number',
    notShared: "Your number wasn't shared.",
    useCode: 'Get a code instead',
    codeIntro: "We'll send a code to this number.",
    linkNotice: 'The code lets this Telegram account sign in to the account with this number.',
  },
  notificationPermission: {
    missing: 'Notifications are off',
    allow: 'Allow notifications',
  },
};
