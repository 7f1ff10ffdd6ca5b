import { chooseOption, getText } from '../support/actions.ts';

export default function listCases({ demo: { referenceClub } }) {
  const path = `/clubs/${referenceClub.id}/console?section=reports`;
  return [
    { name: 'report', path, role: 'manager' },
    {
      name: 'year-report',
      path,
      role: 'manager',
      prepareScreen: async (page, t) => {
        await chooseOption(page, t('clubReport.periods.lastYear'));
        await getText(page, t('clubReport.revenueByDay')).evaluate((heading) =>
          heading.scrollIntoView(),
        );
      },
    },
  ];
}
