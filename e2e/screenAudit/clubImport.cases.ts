import { expectText, getButton, getText } from '../support/actions.ts';
import { uploadCsv } from '../support/importActions.ts';

const CSV_LINES = [
  'თარიღი;დრო;კორტი;კლიენტი;ტელეფონი;ფასი;მწვრთნელი;გადახდილი;სტატუსი',
  '15.03.2027;18:00-19:30;1;ნინო ბერიძე;555 12 34 56;105;ლევანი;✅',
  '15.03.2027;19:00-20:00;1;გიორგი;599 12 34 56;70',
  '15.03.2027;20:00-21:00;ცენტრალური;მარიამი;;70',
  '15.03.2027;21:15-22:15;2;ლუკა;12;70;;;გადატანილი',
];

const createUpload = (lines, expectedKey) => async (page, t) => {
  await uploadCsv(getButton(page, t('bookingImport.chooseFile')), lines, 'მარტი.CSV');
  await expectText(page, t(expectedKey));
};

export default function listCases({ demo: { referenceClub } }) {
  const path = `/clubs/${referenceClub.id}/console?section=import`;
  const openPreview = createUpload(CSV_LINES, 'bookingImport.fixErrors');
  return [
    { name: 'import-and-export' },
    { name: 'import-preview', prepareScreen: openPreview },
    {
      name: 'import-questions',
      prepareScreen: createUpload(
        ['თარიღი;დრო;კორტი;ვინ', '05/03/2027;18-19;1;ნინო'],
        'bookingImport.answerFirst',
      ),
    },
    {
      name: 'import-columns',
      prepareScreen: async (page, t) => {
        await openPreview(page, t);
        await getText(page, t('bookingImport.matchColumns')).click();
      },
    },
    {
      name: 'import-values',
      prepareScreen: async (page, t) => {
        await openPreview(page, t);
        await page.getByText(t('bookingImport.matchValues'), { exact: true }).click();
      },
    },
    {
      name: 'import-grid',
      prepareScreen: createUpload(
        ['საათი;კორტი 1', '18-19;ნინო'],
        'bookingImport.gridDateQuestion',
      ),
    },
    {
      name: 'import-customers',
      prepareScreen: createUpload(
        ['სახელი;ნომერი;დეპოზიტი', 'ნინო ბერიძე;555 12 34 56;600'],
        'bookingImport.tableKinds.customers',
      ),
    },
  ].map((screenCase) => ({ ...screenCase, path, role: 'manager' }));
}
