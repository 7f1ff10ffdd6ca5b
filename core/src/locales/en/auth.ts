export default {
  auth: {
    signIn: 'Sign in',
    intro: "Sign in or create an account with your phone number. We'll send you a code.",
    phone: 'Phone number',
    phoneHint:
      'For a non-Georgian number, start with + and the country code. Its code arrives in Telegram.',
    sendCode: 'Send code',
    enterCode: 'Enter the code',
    codeSent: 'We sent a code to {{phone}}. It works for 5 minutes.',
    code: 'Six-digit code',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    codeMessage: "Your Padel Tennis Booking code: {{code}}. Don't share it.",
  },
  onboarding: {
    welcome: 'Welcome',
    nameHint: 'Clubs and other players see this name.',
    mainSport: 'Your main sport',
    questionnaireIntro: 'Next, 8 quick questions set your starting rating.',
    yourLevel: 'Your level',
    ratingHint: 'Ratings run from 1.00 to 7.00. Yours will change with every competitive match.',
    cityQuestion: 'Where do you play?',
    location: 'Location',
    locationTitle: 'See the nearest courts first',
    locationMessage:
      'Your location stays on this device. Without it, distances are hidden and clubs are sorted from the city centre.',
    allowLocation: 'Use my location',
  },
  device: { calendarDenied: "Allow access to the calendar in your phone's settings." },
  errors: {
    invalid_phone: "This phone number doesn't look right.",
    invalid_code: 'Wrong code. Check it and try again.',
    code_expired: 'This code no longer works. Ask for a new one.',
    code_attempts_exceeded: 'Too many wrong attempts. Ask for a new code.',
    code_resend_too_soon: 'You can ask for a new code in {{retryAfterSeconds}} s.',
    code_limit_reached: 'Too many codes were requested. Try again later.',
    account_suspended: 'This account is suspended.',
    phone_required: 'Confirm your phone number first.',
    sign_in_unavailable: 'Sign-in unavailable, retry',
    phone_unreachable:
      "We can't send a code to this number. Check it, or use another mobile number.",
  },
};
