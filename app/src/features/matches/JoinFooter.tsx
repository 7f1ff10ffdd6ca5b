import type { Match } from '@padel/core/contract/matches.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/matches.ts';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../api/RequestError';
import { FindCoachButton } from '../../components/FindCoachButton';
import { LimitNotice } from '../../components/LimitNotice';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { QuestionnaireAction } from '../ratings/QuestionnaireAction';
import { useSeating, useSeatRefusal } from './useSeating';

export function JoinFooter({ match }: { match: Match }) {
  const { t } = useTranslation();
  const { takeSeat, ineligibility, isPending } = useSeating(match);
  const [seatIndex] = listFreeSeatIndexes(match.seats);
  const isFull = seatIndex === undefined;
  const refusal = useSeatRefusal(isFull ? undefined : match);
  if (!isFull && ineligibility?.code === 'rating_required')
    return <QuestionnaireAction sport={match.sport} />;
  return (
    <>
      <LimitNotice refusal={refusal} />
      <PrimaryAction
        refusal={refusal}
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
