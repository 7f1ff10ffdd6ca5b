import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useParamsUpdater } from '../../../screenPaths/useAppNavigation';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Section } from '../../../ui/layout/Layout';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { describeApplication } from '../applicationText';
import type { CoachSectionProps } from './CoachSectionProps';

export function ApplicationNotice({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, reviewNote } = coach.application;
  const title = describeApplication(t, coach);
  if (status === 'certified') return null;
  if (status === 'pending')
    return <Notice title={title} message={t('coachApplication.pendingHint')} />;
  return (
    <Notice tone={coach.isCertified ? 'warning' : 'danger'} title={title} message={reviewNote}>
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
  const needsClub = isCertified && clubs.every(({ unbookableReason }) => unbookableReason);
  const openHours = () => updateParams({ section: 'availability' });
  if (!needsPrices && !needsClub) return null;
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
        {needsClub && clubs.length === 0 && (
          <ListRow icon={Clock} label={t('coachConsole.setup.hours')} onPress={openHours} />
        )}
        {needsClub &&
          clubs.map(({ id, name, unbookableReason: reason }) =>
            reason && reason !== 'not_accepted' ? (
              <ListRow
                key={id}
                icon={MapPin}
                label={name}
                description={t(`coachConsole.unbookableReasons.${reason}`)}
                onPress={openHours}
              />
            ) : (
              <ListRow
                key={id}
                icon={Hourglass}
                label={t('coachConsole.setup.acceptance')}
                description={name}
              />
            ),
          )}
      </ListCard>
    </Section>
  );
}
