import { clickButton, getText } from '../support/actions.ts';

export default function listCases({ demo: { referenceClub } }) {
  const path = `/c/${referenceClub.slug}`;
  const settings = { path: `/clubs/${referenceClub.id}/console?section=page`, role: 'manager' };
  return [
    { name: 'club-events', path: `${path}?section=events` },
    {
      name: 'club-amenities',
      path: `${path}?section=info`,
      prepareScreen: (page, t) =>
        getText(page, t('products.listTitle')).evaluate((heading) =>
          heading.scrollIntoView({ block: 'center' }),
        ),
    },
    { ...settings, name: 'club-page-settings' },
    {
      ...settings,
      name: 'club-amenities-sheet',
      prepareScreen: (page, t) => clickButton(page, new RegExp(`^${t('clubPage.amenities')}`)),
    },
  ];
}
