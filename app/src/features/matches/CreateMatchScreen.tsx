import { findMatchCreationRefusal, type ScheduledMatch } from '@padel/core/domain/commitments.ts';
import { addDays } from '@padel/core/domain/dates.ts';
import {
  DEFAULT_MATCH_DURATION_MINUTES,
  MATCH_TYPES,
  type MatchType,
} from '@padel/core/domain/matches.ts';
import {
  type LevelRequirement,
  MAX_RATING_MILLI,
  MIN_RATING_MILLI,
  roundToLevelStep,
} from '@padel/core/domain/ratingScale.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useSport, useToday } from '../../api/account';
import { useForm } from '../../api/useForm';
import { LevelRequirementFields } from '../../components/LevelRequirement';
import { LimitNotice } from '../../components/LimitNotice';
import { useCommitments } from '../../components/useCommitments';
import { useOwnRating } from '../../components/useOwnRating';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useDiscardGuard } from '../../screenPaths/useDiscardGuard';
import { Section } from '../../ui/layout/Layout';
import { RadioList } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { useFormat } from '../../ui/useFormat';
import { requestNotificationPermission } from '../notifications/requestNotificationPermission';
import { QuestionnaireAction } from '../ratings/QuestionnaireAction';
import { MatchNotesFields, type NoteValues, toNotesBody } from './MatchNotes';
import { useAttachableBookings } from './useCurrentMatches';
import { useSeatRefusal } from './useSeating';
import { useVenueDraft, type VenueValues } from './useVenueDraft';
import { VenueFields } from './VenueFields';

type MatchValues = VenueValues &
  NoteValues & {
    selectedBookingId: string | undefined;
    matchType: MatchType;
    /** Undefined until the organiser changes the preset, which follows the sport. */
    levels: LevelRequirement | undefined;
  };

const DEFAULT_START_MINUTE = 19 * 60;
const PRESET_MARGIN_MILLI = 500;

function buildPresetLevels(ratingMilli = MIN_RATING_MILLI): LevelRequirement {
  const centerMilli = roundToLevelStep(ratingMilli);
  return {
    minRatingMilli: Math.max(MIN_RATING_MILLI, centerMilli - PRESET_MARGIN_MILLI),
    maxRatingMilli: Math.min(MAX_RATING_MILLI, centerMilli + PRESET_MARGIN_MILLI),
    isVerifiedOnly: false,
  };
}

function useCreationRefusal(match: ScheduledMatch | undefined) {
  const commitments = useCommitments();
  const seatRefusal = useSeatRefusal(match);
  return commitments && (findMatchCreationRefusal(commitments.organisedMatches) ?? seatRefusal);
}

export function CreateMatchScreen({ bookingId }: ScreenProps<'CreateMatch'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormat();
  const listedSport = useSport();
  const initialValues: MatchValues = {
    selectedBookingId: bookingId,
    clubId: undefined,
    date: addDays(useToday(), 1),
    startMinute: DEFAULT_START_MINUTE,
    durationMinutes: DEFAULT_MATCH_DURATION_MINUTES,
    matchType: 'competitive',
    levels: undefined,
    description: '',
    chatUrl: '',
  };
  const form = useForm('POST /matches', initialValues, {
    onSuccess: ({ id }) => {
      navigation.replace('Match', { matchId: id });
      void requestNotificationPermission();
    },
  });
  useDiscardGuard(form);

  const { values, updateValues } = form;
  const bookings = useAttachableBookings() ?? [];
  const booking = bookings.find(({ id }) => id === values.selectedBookingId);
  const sport = booking?.court.sport ?? listedSport;
  const rating = useOwnRating(sport);
  const levels = values.levels ?? buildPresetLevels(rating?.ratingMilli);
  const venueDraft = useVenueDraft(values);
  const span = booking ?? venueDraft?.span;
  const refusal = useCreationRefusal(span && { ...span, matchType: values.matchType });

  function describeMissingVenue(): string | undefined {
    if (span) return undefined;
    return t(venueDraft ? 'matches.chooseTime' : 'matches.chooseClub');
  }

  function createMatch() {
    const { clubId, durationMinutes, matchType } = values;
    const venue = booking
      ? { bookingId: booking.id }
      : { clubId, sport, durationMinutes, startsAt: span?.startsAt };
    return form.submitForm({ body: { ...venue, ...levels, ...toNotesBody(values), matchType } });
  }
  return (
    <Screen
      title={t('matches.newMatch')}
      footer={
        rating ? (
          <>
            <LimitNotice refusal={refusal} />
            <PrimaryAction
              refusal={refusal}
              label={t('matches.create')}
              disabledReason={describeMissingVenue()}
              isPending={form.isPending}
              error={form.error}
              onPress={createMatch}
            />
          </>
        ) : (
          <QuestionnaireAction sport={sport} />
        )
      }
    >
      {bookings.length > 0 && (
        <RadioList
          label={t('bookings.mine')}
          options={[
            ...bookings.map((option) => ({
              value: option.id,
              label: formatDayAndTime(option.startsAt),
              description: joinDetails(t('matches.myBooking'), option.club.name, option.court.name),
            })),
            { value: undefined, label: t('matches.otherVenue') },
          ]}
          value={booking?.id}
          onChange={(selectedBookingId) => updateValues({ selectedBookingId })}
        />
      )}
      {!booking && <VenueFields value={values} onChange={updateValues} />}
      <Section title={t('matches.type')}>
        <RadioList
          {...form.bindField('matchType')}
          label={t('matches.type')}
          options={MATCH_TYPES.map((value) => ({
            value,
            label: t(`matches.types.${value}`),
            description: t(`matches.typeHints.${value}`),
          }))}
        />
      </Section>
      <Section title={t('matches.whoCanJoin')}>
        <LevelRequirementFields
          value={levels}
          onChange={(change) => updateValues({ levels: { ...levels, ...change } })}
        />
      </Section>
      <MatchNotesFields bindField={form.bindField} />
    </Screen>
  );
}
