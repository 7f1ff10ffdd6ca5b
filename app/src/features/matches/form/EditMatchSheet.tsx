import type { Match } from '@padel/core/contract/matchViews.ts';
import { canChangeSeatCount } from '@padel/core/domain/matchSeating.ts';
import { useTranslation } from 'react-i18next';
import { useEditForm } from '../../../api/useEditForm';
import { Notice } from '../../../ui/feedback/Notice';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { MatchFields, type MatchValues, toMatchBody } from './MatchFields';

function toValues(match: Match): MatchValues {
  const { seatCount, matchType, visibility, minRatingMilli, maxRatingMilli, isVerifiedOnly } =
    match;
  const terms = {
    seatCount,
    matchType,
    visibility,
    minRatingMilli,
    maxRatingMilli,
    isVerifiedOnly,
  };
  return { ...terms, description: match.description, chatUrl: match.chatUrl ?? '' };
}

export function EditMatchSheet({ match, onClose }: { match: Match; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useEditForm('PATCH /matches/:matchId', toValues(match), {
    toBody: toMatchBody,
    onSuccess: onClose,
  });
  const hasOtherPlayers = !canChangeSeatCount(match);
  return (
    <FormSheet
      title={t('matches.edit')}
      form={form}
      onSubmit={() => form.saveChanges({ params: { matchId: match.id } })}
      onClose={onClose}
    >
      {hasOtherPlayers && <Notice message={t('matches.editHint')} />}
      <MatchFields
        values={form.values}
        onChange={form.updateValues}
        bindField={form.bindField}
        isSeatCountFixed={hasOtherPlayers}
      />
    </FormSheet>
  );
}
