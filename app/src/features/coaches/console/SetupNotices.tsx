import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import type { CoachSectionProps } from './CoachSectionProps';

export function ApplicationNotice({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, reviewNote } = coach.application;
  const title = t(`coachApplication.statuses.${status}`);
  if (status === 'certified') return null;
  if (status === 'pending')
    return <Notice title={title} message={t('coachApplication.pendingHint')} />;
  return (
    <Notice tone="danger" title={title} message={reviewNote}>
      <Button
        label={t('coachApplication.applyAgain')}
        onPress={() => navigation.navigate('CoachApplication')}
      />
    </Notice>
  );
}

/** Links to the setup steps that remain before players can book. */
export function SetupSteps({ coach: { isCertified, lessonTypes, clubs } }: CoachSectionProps) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<{ section: string }>();
  const needsPrices = lessonTypes.length === 0;
  const needsHours =
    isCertified &&
    clubs.every(({ weeklyHours, overrides }) => weeklyHours.flat().length + overrides.length === 0);
  const needsAcceptance =
    isCertified && clubs.length > 0 && !clubs.some(({ isAccepted }) => isAccepted);
  if (!needsPrices && !needsHours && !needsAcceptance) return null;
  return (
    <Section title={t('coachConsole.setup.title')}>
      <ListCard>
        {needsPrices && (
          <ListRow
            icon={Tag}
            label={t('coachConsole.setup.prices')}
            onPress={() => updateParams({ section: 'prices' })}
          />
        )}
        {needsHours && (
          <ListRow
            icon={Clock}
            label={t('coachConsole.setup.hours')}
            onPress={() => updateParams({ section: 'availability' })}
          />
        )}
        {needsAcceptance && (
          <ListRow
            icon={Hourglass}
            label={t('coachConsole.setup.acceptance')}
            description={clubs.map(({ name }) => name).join(', ')}
          />
        )}
      </ListCard>
    </Section>
  );
}
