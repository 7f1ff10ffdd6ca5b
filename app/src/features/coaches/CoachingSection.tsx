import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow } from '../../ui/layout/List';

export function CoachingSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const coach = useApiQuery('GET /me/coach', {}).data?.coach;
  if (coach === undefined) return null;
  const card = (
    <ListCard>
      <ListRow
        icon={GraduationCap}
        label={t(coach ? 'coachConsole.title' : 'coachApplication.title')}
        description={
          coach
            ? t(
                `coachApplication.statuses.${coach.isCertified ? 'certified' : coach.application.status}`,
              )
            : t('coachApplication.summary')
        }
        onPress={() => navigation.navigate(coach ? 'CoachConsole' : 'CoachApplication')}
      />
    </ListCard>
  );
  return coach ? card : <Section title={t('coachApplication.heading')}>{card}</Section>;
}
