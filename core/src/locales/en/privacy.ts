export default {
  privacy: {
    download: 'Download my data',
  },
  deletion: {
    title: 'Delete account',
    intro:
      "You can delete your Padel Tennis Booking account here. It happens at once and can't be undone.",
    effects: {
      erased: {
        title: 'What is erased',
        body: 'Your name, photo, phone number, Telegram link, coach profile, notifications and the texts that you wrote as a player.',
      },
      cancelled: {
        title: 'What is cancelled',
        body: 'Your upcoming bookings and lessons, under the usual refund rules, and whatever you organise or teach.',
      },
      kept: {
        title: 'What stays',
        body: 'Past results, rating history and payment records, without your name.',
      },
    },
    signIn: 'Sign in to continue',
    contact: "Can't sign in? Write to {{email}}.",
    openAmounts: {
      title: 'Money still to be settled',
      kinds: {
        debt: 'Still to pay',
        credit: 'Credit at the club',
        return: 'To be returned in person',
        payout: 'Payout balance',
        owedByClub: 'Owed by the club',
        owedToClub: 'Owed to the club',
        owedByStudents: 'Not yet paid by students',
        owedToStudents: 'Cash to return to students',
      },
      reference: 'Reference {{reference}}',
      hint: 'These amounts stay after the account is deleted. Save each reference: the club or the administrator will see it instead of a name.',
    },
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      "This can't be undone. If you sign in again, you start with a new account and a new rating.",
    confirm: 'Delete for good',
    doneMessage: 'Thank you for playing with us.',
  },
};
