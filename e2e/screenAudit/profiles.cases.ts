export default async function listCases({ scenario }) {
  const role = 'player';
  return [
    { name: 'sign-in', path: '/sign-in' },
    { name: 'completed-sign-in', path: '/sign-in', role },
    {
      name: 'onboarding-name',
      path: '/profile',
      user: await scenario.createPlayer({ displayName: null }),
    },
    {
      name: 'onboarding-city',
      path: '/sign-in',
      user: await scenario.createPlayer({ cityId: null }),
    },
    { name: 'questionnaire', path: '/questionnaire/tennis', role },
    { name: 'profile', path: '/profile', role },
    { name: 'edit-profile', path: '/settings/profile', role },
    { name: 'settings', path: '/settings', role },
    { name: 'inbox', path: '/notifications', role },
    { name: 'notification-settings', path: '/settings/notifications', role },
  ];
}
