import { clickButton } from '../support/actions.ts';

export default function listCases({ demo: { referenceClub } }) {
  return [
    { name: 'courts', path: '/', role: 'player' },
    { name: 'courts-map', path: '/?view=map' },
    {
      name: 'time-window',
      path: '/',
      prepareScreen: (page, t) => clickButton(page, t('courts.anyTime')),
    },
    { name: 'club', path: `/clubs/${referenceClub.id}` },
    { name: 'club-info', path: `/clubs/${referenceClub.id}?section=info` },
  ];
}
