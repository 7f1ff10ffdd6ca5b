import { useTranslation } from 'react-i18next';
import { LegalDocumentScreen } from './LegalDocumentScreen';
import { privacyPolicy } from './privacyPolicy';

export default function PrivacyPolicyScreen() {
  const { t } = useTranslation();
  return <LegalDocumentScreen title={t('legal.privacyPolicy')} document={privacyPolicy} />;
}
