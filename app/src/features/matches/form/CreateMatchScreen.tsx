import { addDays } from '@padel/core/domain/dates.ts';
import { DEFAULT_MATCH_DURATION_MINUTES, getDefaultSeatCount } from '@padel/core/domain/matches.ts';
import { requiresRating } from '@padel/core/domain/matchSeating.ts';
import {
  type LevelRequirement,
  MAX_RATING_MILLI,
  MIN_RATING_MILLI,
  NO_LEVEL_LIMITS,
  roundToLevelStep,
} from '@padel/core/domain/ratingScale.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useSport, useToday } from '../../../api/account';
import { useForm } from '../../../api/useForm';
import { LimitNotice } from '../../../components/LimitNotice';
import { useOwnRating } from '../../../components/useOwnRating';
import type { ScreenProps } from '../../../screenPaths/screenParams';
import { useAppNavigation } from '../../../screenPaths/useAppNavigation';
import { useDiscardGuard } from '../../../screenPaths/useDiscardGuard';
import { Skeleton } from '../../../ui/feedback/Skeleton';
import { RadioList } from '../../../ui/layout/List';
import { Screen } from '../../../ui/layout/Screen';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { useFormat } from '../../../ui/useFormat';
import { requestNotificationPermission } from '../../notifications/requestNotificationPermission';
import { QuestionnaireAction } from '../../ratings/QuestionnaireAction';
import { useCreationRefusal } from '../seats/useSeatRefusal';
import { useAttachableBookings } from '../useAttachableBookings';
import { MatchFields, type MatchValues, toMatchBody } from './MatchFields';
import { useVenueDraft, type VenueValues } from './useVenueDraft';
import { VenueFields } from './VenueFields';

/** Until the organiser changes one of these, it follows the sport and the visibility. */
type PresetName = keyof LevelRequirement | 'seatCount';

type FormValues = VenueValues &
  Omit<MatchValues, PresetName> &
  Partial<Pick<MatchValues, PresetName>> & { selectedBookingId: string | undefined };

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

export function CreateMatchScreen({ bookingId, inviteeId }: ScreenProps<'CreateMatch'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useFormat();
  const listedSport = useSport();
  const initialValues: FormValues = {
    selectedBookingId: bookingId,
    clubId: undefined,
    date: addDays(useToday(), 1),
    startMinute: DEFAULT_START_MINUTE,
    durationMinutes: DEFAULT_MATCH_DURATION_MINUTES,
    matchType: inviteeId ? 'friendly' : 'competitive',
    visibility: inviteeId ? 'private' : 'open',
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
  const { selectedBookingId, clubId, date, startMinute, durationMinutes, ...chosenTerms } = values;
  const bookings = useAttachableBookings();
  const isBookingLoading = Boolean(bookingId) && !bookings;
  const booking = bookings?.find(({ id }) => id === selectedBookingId);
  const sport = booking?.court.sport ?? listedSport;
  const rating = useOwnRating(sport);
  const terms: MatchValues = {
    ...(values.visibility === 'private' ? NO_LEVEL_LIMITS : buildPresetLevels(rating?.ratingMilli)),
    seatCount: getDefaultSeatCount(sport),
    ...chosenTerms,
  };
  const venueDraft = useVenueDraft(values);
  const span = booking ?? venueDraft?.span;
  const refusal = useCreationRefusal(span && { ...span, matchType: values.matchType });

  function describeMissingVenue(): string | undefined {
    if (span) return undefined;
    return t(venueDraft ? 'matches.chooseTime' : 'matches.chooseClub');
  }

  function updateTerms(change: Partial<MatchValues>) {
    // Changing one end of the range fixes the other, so that a later preset cannot invert it.
    const { minRatingMilli, maxRatingMilli } = terms;
    const isRangeChange = 'minRatingMilli' in change || 'maxRatingMilli' in change;
    updateValues({ ...(isRangeChange && { minRatingMilli, maxRatingMilli }), ...change });
  }

  function createMatch() {
    const venue = booking
      ? { bookingId: booking.id }
      : { clubId, sport, durationMinutes, startsAt: span?.startsAt };
    const invitation = inviteeId ? { inviteeIds: [inviteeId] } : {};
    return form.submitForm({ body: { ...venue, ...toMatchBody(terms), ...invitation } });
  }
  return (
    <Screen
      title={t('matches.newMatch')}
      footer={
        rating || !requiresRating(terms) ? (
          <>
            <LimitNotice refusal={refusal} />
            <PrimaryAction
              refusal={refusal}
              label={t(inviteeId ? 'players.createAndInvite' : 'matches.create')}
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
      {bookings && bookings.length > 0 && (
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
          onChange={(id) => updateValues({ selectedBookingId: id })}
        />
      )}
      {isBookingLoading && <Skeleton cardCount={1} />}
      {!booking && !isBookingLoading && <VenueFields value={values} onChange={updateValues} />}
      <MatchFields values={terms} onChange={updateTerms} bindField={form.bindField} />
    </Screen>
  );
}
