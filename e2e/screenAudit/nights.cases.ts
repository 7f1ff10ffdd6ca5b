import { FRIDAY } from '../../server/test/support/slots.ts';
import { getButton } from '../support/actions.ts';

export default function listCases({ demo: { referenceClub } }) {
  const clubPath = `/clubs/${referenceClub.id}`;
  const nightQuery = `date=${FRIDAY}&from=1440&to=1560`;
  const getNightCell = (page) => getButton(page, /, 00:30/).first();
  const calendar = { path: `${clubPath}/console?date=${FRIDAY}`, role: 'manager' };
  return [
    { name: 'night-search', path: `/?${nightQuery}` },
    {
      name: 'night-grid',
      path: `${clubPath}?date=${FRIDAY}`,
      prepareScreen: (page) => getNightCell(page).scrollIntoViewIfNeeded(),
    },
    { name: 'night-alert', path: `/slot-alerts/new?${nightQuery}`, role: 'player' },
    {
      ...calendar,
      name: 'night-calendar',
      prepareScreen: (page) => getNightCell(page).scrollIntoViewIfNeeded(),
    },
    { ...calendar, name: 'night-booking', prepareScreen: (page) => getNightCell(page).click() },
  ];
}
