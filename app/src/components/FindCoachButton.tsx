import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { Button } from '../ui/Button';

export function FindCoachButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="plain"
      label={t('lessons.findCoach')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Coaches' })}
    />
  );
}
