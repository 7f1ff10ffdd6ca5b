import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewedCity } from '../api/account';
import { useLanguage } from '../state/language';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { SelectSheet } from '../ui/fields/Select';
import { Stack } from '../ui/layout/Layout';
import { useCityChoice } from './fields/choices';

export function InactiveCityNotice() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { city, isChoiceRequired } = useViewedCity();
  const cityChoice = useCityChoice();
  const [isOpen, setIsOpen] = useState(false);
  if (!isChoiceRequired) return null;
  return (
    <Stack style={{ paddingHorizontal: 16, paddingBottom: 8 }}>
      <Notice
        tone="warning"
        title={t('cities.inactive')}
        message={t('cities.inactiveHint', { cityName: city?.names[language] })}
      >
        <Button label={t('cities.choose')} onPress={() => setIsOpen(true)} />
      </Notice>
      {isOpen && <SelectSheet {...cityChoice} value={undefined} onClose={() => setIsOpen(false)} />}
    </Stack>
  );
}
