import { FRIDAY } from '../../server/test/support/slots.ts';
import { chooseOption, clickButton, expectText, getButton, getText } from '../support/actions.ts';
import { uploadCsv } from '../support/importActions.ts';

const LINES = [
  'თარიღი;დრო;კორტი;კლიენტი;ტელეფონი;ფასი;მწვრთნელი',
  '15.03.2027;18:00-19:30;1;ნინო ბერიძე;555 12 34 56;105;ლევანი',
  '15.03.2027;19:00-20:00;1;გიორგი;599 12 34 56;70',
  '15.03.2027;20:00-21:00;ცენტრალური;მარიამი;;70',
  '15.03.2027;21:15-22:15;2;ლუკა;;70',
];

const createUpload = (lines, expectedKey) => async (page, t) => {
  await uploadCsv(getButton(page, t('bookingImport.chooseFile')), lines, 'მარტი.CSV');
  await expectText(page, t(expectedKey));
};

export default function listStops({ demo: { referenceClub } }) {
  const getConsolePath = (section) => `/clubs/${referenceClub.id}/console?section=${section}`;
  const openPreview = createUpload(LINES, 'bookingImport.fixErrors');
  const alertPath = `/slot-alerts/new?clubId=${referenceClub.id}&date=${FRIDAY}`;
  const managerStops = [
    { name: 'report', path: getConsolePath('reports') },
    {
      name: 'year-report',
      path: getConsolePath('reports'),
      prepare: async (page, t) => {
        await chooseOption(page, t('clubReport.periods.lastYear'));
        await getText(page, t('clubReport.revenueByDay')).evaluate((heading) =>
          heading.scrollIntoView(),
        );
      },
    },
    { name: 'import-and-export' },
    { name: 'import-preview', prepare: openPreview },
    {
      name: 'import-questions',
      prepare: createUpload(
        ['თარიღი;დრო;კორტი;ვინ', '05/03/2027;18-19;1;ნინო'],
        'bookingImport.answerFirst',
      ),
    },
    {
      name: 'import-columns',
      prepare: async (page, t) => {
        await openPreview(page, t);
        await getText(page, t('bookingImport.matchColumns')).click();
      },
    },
  ];
  return [
    ...managerStops.map((stop) => ({ role: 'manager', path: getConsolePath('import'), ...stop })),
    { name: 'empty-search', path: `/?date=${FRIDAY}&from=1080&to=1140&duration=120` },
    { name: 'new-slot-alert', path: `${alertPath}&from=1080&to=1320`, role: 'player' },
    {
      name: 'slot-alert-free-slot',
      path: alertPath,
      role: 'player',
      prepare: (page, t) => clickButton(page, t('slotAlerts.create')),
    },
    { name: 'slot-alerts', path: '/slot-alerts', role: 'player' },
  ];
}
