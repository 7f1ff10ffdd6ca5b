import { useTranslation } from 'react-i18next';
import { LegalDocumentScreen } from './LegalDocumentScreen';
import { terms } from './terms';

export default function TermsScreen() {
  const { t } = useTranslation();
  return <LegalDocumentScreen title={t('legal.terms')} document={terms} />;
}
