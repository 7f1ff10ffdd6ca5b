import type { Match } from '@padel/core/contract/matches.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/match.ts';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/RequestError';
import { FindCoachButton } from '../../components/FindCoachButton';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { QuestionnaireAction } from '../ratings/QuestionnaireAction';
import { useSeating } from './useSeating';

export function JoinFooter({ match }: { match: Match }) {
  const { t } = useTranslation();
  const { takeSeat, ineligibility, isPending } = useSeating(match);
  const [seatIndex] = listFreeSeatIndexes(match.seats);
  const isFull = seatIndex === undefined;
  if (!isFull && ineligibility?.code === 'rating_required')
    return <QuestionnaireAction sport={match.sport} />;
  return (
    <>
      <PrimaryAction
        label={t('matches.takeSeat')}
        disabledReason={
          isFull ? t('matches.noFreeSeat') : ineligibility && translateError(ineligibility)
        }
        isPending={isPending}
        onPress={() => !isFull && takeSeat(seatIndex)}
      />
      {!isFull && ineligibility?.code === 'verification_required' && <FindCoachButton />}
    </>
  );
}
