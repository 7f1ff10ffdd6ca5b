import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../api/useApiQuery';
import { Notice } from '../../../ui/feedback/Notice';
import { PlaceholderScreen, Screen } from '../../../ui/layout/Screen';
import { CoachingSection } from '../../coaches/CoachingSection';
import { listTeachingClubs } from '../../lessons/console/listTeachingClubs';
import { ClassForm } from './ClassForm';

export function CreateClassScreen() {
  const { t } = useTranslation();
  const title = t('classes.form.title');
  const query = useApiQuery('GET /me/coach', {});
  if (!query.data) return <PlaceholderScreen title={title} query={query} />;

  const { coach } = query.data;
  const clubs = listTeachingClubs(coach?.clubs ?? []);
  if (coach?.isCertified && clubs[0])
    return <ClassForm sports={coach.sports} clubs={clubs} defaultClubId={clubs[0].id} />;
  return (
    <Screen title={title}>
      <Notice
        message={t(
          coach?.isCertified
            ? 'coachConsole.availability.addClubHint'
            : 'errors.coach_not_certified',
        )}
      />
      <CoachingSection />
    </Screen>
  );
}
