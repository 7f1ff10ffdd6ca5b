import type { Match } from '@padel/core/contract/matchViews.ts';
import { findResultSubmissionRefusal, type ResultAction } from '@padel/core/domain/matches.ts';
import { listTeamAIds } from '@padel/core/domain/matchTeams.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { translateRefusal } from '../../../api/RequestError';
import { useApiMutation } from '../../../api/useApiMutation';
import { useNow } from '../../../state/serverTime';
import { Button } from '../../../ui/Button';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { useSeatNames } from '../useSeatNames';
import { DisputeSheet } from './DisputeSheet';
import { ScoreSheet } from './ScoreSheet';

type ResultFooterProps = { match: Match; action: ResultAction; opensScoreSheet: boolean };

export function ResultFooter({ match, action, opensScoreSheet }: ResultFooterProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'score' | 'dispute' | undefined>(
    opensScoreSheet && action === 'report' ? 'score' : undefined,
  );
  const closeSheet = () => setOpenSheet(undefined);
  const scoreSubmission = useApiMutation('PUT /matches/:matchId/result', {
    isErrorInline: true,
    onSuccess: closeSheet,
  });
  const confirmation = useApiMutation('POST /matches/:matchId/result/confirmation');
  const now = new Date(useNow());
  const { result, seats } = match;
  const { formatResult } = useSeatNames(seats);
  const params = { matchId: match.id };

  const otherResult = action === 'correct' ? null : result;
  // An open score sheet stays, or a press that is meant for its Save would confirm `otherResult`.
  if (otherResult && openSheet !== 'score') {
    const displayedScore = {
      sets: otherResult.sets,
      isLastSetUnfinished: otherResult.isLastSetUnfinished,
      teamA: listTeamAIds(seats),
    };
    return (
      <>
        {action === 'answer' && (
          <PrimaryAction
            label={t('results.confirm', { result: formatResult(otherResult) })}
            isPending={confirmation.isPending}
            onPress={() => confirmation.sendRequest({ params, body: displayedScore })}
          />
        )}
        <Button
          variant={action === 'answer' ? 'plain' : 'secondary'}
          label={t('results.dispute')}
          onPress={() => setOpenSheet('dispute')}
        />
        {openSheet === 'dispute' && (
          <DisputeSheet match={match} score={displayedScore} onClose={closeSheet} />
        )}
      </>
    );
  }
  return (
    <>
      <PrimaryAction
        variant={result ? 'secondary' : 'primary'}
        label={t(`results.actions.${result ? 'correct' : 'report'}`)}
        disabledReason={
          result ? undefined : translateRefusal(findResultSubmissionRefusal(match, now))
        }
        onPress={() => setOpenSheet('score')}
      />
      {openSheet === 'score' && (
        <ScoreSheet
          match={match}
          submission={scoreSubmission}
          disabledReason={
            otherResult
              ? `${t('errors.result_already_reported')} ${formatResult(otherResult)}`
              : undefined
          }
          onSubmit={(body) => scoreSubmission.sendRequest({ params, body })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
