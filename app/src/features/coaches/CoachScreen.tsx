import { joinDetails } from '@padel/core/i18n/format.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { useSport } from '../../api/account';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import { ClassStrip } from '../../components/ClassStrip';
import { ShareButton } from '../../components/ShareButton';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation, useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { useLanguage } from '../../state/language';
import { useUserId } from '../../state/session';
import { Notice } from '../../ui/feedback/Notice';
import { Section } from '../../ui/layout/Layout';
import { ListCard, ListRow, RadioList } from '../../ui/layout/List';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { PlayerSafetyActions } from '../moderation/PlayerSafetyActions';
import { CoachCalendar } from './CoachCalendar';
import { CoachHeader } from './CoachHeader';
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
  if (!coach) {
    const listItem = query.error?.isTransient && findCachedItem('GET /coaches', coachId);
    return (
      <PlaceholderScreen title={t('coaches.coach')} query={query}>
        {listItem && (
          <CoachHeader
            coach={listItem}
            subtitle={t('coaches.fromPrice', { priceTetri: listItem.minPriceTetri })}
          />
        )}
      </PlaceholderScreen>
    );
  }

  const { bios, clubs, lessonTypes } = coach;
  const bio = [bios[language], bios.en, ...Object.values(bios)].find(Boolean);
  const lessonType =
    lessonTypes.find(({ id }) => id === lessonTypeId) ??
    lessonTypes.find(({ sport }) => sport === listedSport) ??
    lessonTypes[0];
  return (
    <Screen
      title={t('coaches.coach')}
      actions={<ShareButton text={formatName(coach)} path={`/coaches/${coachId}`} />}
    >
      <CoachHeader coach={coach} subtitle={formatSports(coach.sports)} />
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
