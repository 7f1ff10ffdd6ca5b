import type { VerifiablePlayer } from '@padel/core/contract/coachViews.ts';
import {
  LEVEL_STEP_MILLI,
  MAX_RATING_MILLI,
  MIN_RATING_MILLI,
  roundToLevelStep,
} from '@padel/core/domain/ratingScale.ts';
import type { Sport } from '@padel/core/enums.ts';
import { formatRating, joinDetails } from '@padel/core/i18n/format.ts';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../../api/useForm';
import { showToast } from '../../../state/overlays';
import { Stepper } from '../../../ui/fields/Stepper';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { VerifiablePlayerRow } from './VerifiablePlayerRow';

type VerifySheetProps = { player: VerifiablePlayer; sport: Sport; onClose: () => void };

export function VerifySheet({ player, sport, onClose }: VerifySheetProps) {
  const { t } = useTranslation();
  const form = useForm(
    'POST /verifications',
    { ratingMilli: roundToLevelStep(player.ratingMilli ?? MIN_RATING_MILLI) },
    {
      onSuccess: () => {
        onClose();
        showToast(t('coachConsole.verify.done'));
      },
    },
  );
  const { ratingMilli } = form.values;
  return (
    <FormSheet
      title={joinDetails(t('coachConsole.verify.title'), t(`sports.${sport}`))}
      form={form}
      submitLabel={t('coachConsole.verify.confirm', { ratingMilli })}
      onSubmit={() => form.submitForm({ body: { playerId: player.id, sport, ratingMilli } })}
      onClose={onClose}
    >
      <VerifiablePlayerRow player={player} />
      <Stepper
        {...form.bindField('ratingMilli')}
        label={t('coachConsole.verify.level')}
        hint={t('coachConsole.verify.outcome')}
        min={MIN_RATING_MILLI}
        max={MAX_RATING_MILLI}
        step={LEVEL_STEP_MILLI}
        formatValue={formatRating}
      />
    </FormSheet>
  );
}
