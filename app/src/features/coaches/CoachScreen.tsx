import { joinDetails } from '@padel/core/i18n/format.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useSport } from '../../api/account';
import { useApiQuery } from '../../api/useApiQuery';
import { formatLanguages } from '../../components/choices';
import { ClassStrip } from '../../components/ClassStrip';
import { ShareButton } from '../../components/ShareButton';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { useLanguage } from '../../state/language';
import { useUserId } from '../../state/session';
import { Notice } from '../../ui/feedback/Notice';
import { Row, Section, Stack } from '../../ui/layout/Layout';
import { ListCard, ListRow, RadioList } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { PlayerSafetyActions } from '../moderation/PlayerSafetyActions';
import { CertifiedBadge } from './CertifiedBadge';
import { CoachCalendar } from './CoachCalendar';
import { CoachPortrait } from './CoachPortrait';
import { useLessonFormat } from './useLessonFormat';

export function CoachScreen({ coachId, lessonTypeId, date }: ScreenProps<'Coach'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateParams = useParamsUpdater<ScreenProps<'Coach'>>();
  const { formatName, formatDistance, formatSports } = useFormat();
  const { toLessonTypeOption } = useLessonFormat();
  const language = useLanguage();
  const listedSport = useSport();
  const isOwnProfile = useUserId() === coachId;
  const query = useApiQuery('GET /coaches/:coachId', { params: { coachId } });
  const coach = query.data;
  if (!coach) return <PlaceholderScreen title={t('coaches.coach')} query={query} />;

  const { bios, clubs, lessonTypes } = coach;
  const name = formatName(coach);
  const bio = [bios[language], bios.en, ...Object.values(bios)].find(Boolean);
  const lessonType =
    lessonTypes.find(({ id }) => id === lessonTypeId) ??
    lessonTypes.find(({ sport }) => sport === listedSport) ??
    lessonTypes[0];
  return (
    <Screen
      title={t('coaches.coach')}
      actions={<ShareButton text={name} path={`/coaches/${coachId}`} />}
    >
      <Row gap={12}>
        <CoachPortrait coach={coach} />
        <Stack gap={2} isFlexible>
          <Text variant="title">{name}</Text>
          <Text color="textMuted">{formatSports(coach.sports)}</Text>
          <Text variant="caption" color="textMuted">
            {formatLanguages(coach.languages)}
          </Text>
          <CertifiedBadge />
        </Stack>
      </Row>
      {bio ? <Text>{bio}</Text> : null}
      <ClassStrip coachId={coachId} />
      {lessonType && clubs.length > 0 ? (
        <>
          <RadioList
            label={t('coaches.lessonType')}
            options={lessonTypes.map(toLessonTypeOption)}
            value={lessonType.id}
            onChange={(id) => updateParams({ lessonTypeId: id })}
          />
          <CoachCalendar coach={coach} lessonTypeId={lessonType.id} date={date} />
          <Section title={t('coaches.clubs')}>
            <ListCard>
              {clubs.map((club) => (
                <ListRow
                  key={club.id}
                  icon={MapPin}
                  label={club.name}
                  description={joinDetails(club.address, formatDistance(club))}
                  onPress={() => navigation.navigate('Club', { clubId: club.id, section: 'info' })}
                />
              ))}
            </ListCard>
          </Section>
        </>
      ) : (
        <Notice message={t('coaches.noLessonTypes')} />
      )}
      {!isOwnProfile && <PlayerSafetyActions userId={coachId} />}
    </Screen>
  );
}
