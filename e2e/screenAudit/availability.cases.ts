import { clickButton } from '../support/actions.ts';

export default function listCases({ demo: { referenceClub } }) {
  return [
    { name: 'courts', path: '/', role: 'player' },
    { name: 'courts-map', path: '/?view=map' },
    {
      name: 'court-filters',
      path: '/',
      prepareScreen: (page, t) => clickButton(page, new RegExp(`^${t('common.filters')}`)),
    },
    {
      name: 'sport-and-city',
      path: '/',
      prepareScreen: (page, t) => clickButton(page, new RegExp(`^${t('common.sportAndCity')}`)),
    },
    { name: 'club', path: `/clubs/${referenceClub.id}` },
    { name: 'club-info', path: `/clubs/${referenceClub.id}?section=info` },
  ];
}
