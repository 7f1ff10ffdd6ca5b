import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { MissingSubjectState } from './QueryErrorState';

export function UnknownPathScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <MissingSubjectState title={t('missing.linkTitle')} message={t('missing.linkMessage')} />
    </Screen>
  );
}
