import { FRIDAY } from '../../server/test/support/slots.ts';
import { clickButton } from '../support/actions.ts';

export default function listCases({ demo: { referenceClub } }) {
  const alertPath = `/slot-alerts/new?clubId=${referenceClub.id}&date=${FRIDAY}`;
  return [
    { name: 'empty-search', path: `/?date=${FRIDAY}&from=1080&to=1140&duration=120` },
    { name: 'new-slot-alert', path: `${alertPath}&from=1080&to=1320`, role: 'player' },
    {
      name: 'slot-alert-free-slot',
      path: alertPath,
      role: 'player',
      prepareScreen: (page, t) => clickButton(page, t('slotAlerts.create')),
    },
    { name: 'slot-alerts', path: '/slot-alerts', role: 'player' },
  ];
}
