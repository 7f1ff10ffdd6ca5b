import { chooseOption, clickButton } from '../support/actions.ts';

const scrollToCard = (titleKey) => (page, t) =>
  page.getByRole('group', { name: t(titleKey) }).evaluate((card) => card.scrollIntoView());

export default function listCases({ demo: { referenceClub } }) {
  const report = { path: `/clubs/${referenceClub.id}/console?section=reports`, role: 'manager' };
  return [
    {
      ...report,
      name: 'report',
      prepareScreen: (page, t) => chooseOption(page, t('clubReport.presets.last7Days')),
    },
    {
      ...report,
      name: 'report-breakdowns',
      prepareScreen: scrollToCard('clubReport.occupancyByHour'),
    },
    {
      ...report,
      name: 'year-report',
      prepareScreen: async (page, t) => {
        await clickButton(page, /\d.+ – \d/);
        await chooseOption(page, t('clubReport.periods.lastYear'));
        await clickButton(page, t('clubReport.show'));
        await scrollToCard('clubReport.revenueByDay')(page, t);
      },
    },
    {
      ...report,
      name: 'report-export',
      prepareScreen: (page, t) => clickButton(page, t('statement.export')),
    },
  ];
}
