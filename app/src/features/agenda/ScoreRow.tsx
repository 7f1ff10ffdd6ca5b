import type { PendingScore } from '@padel/core/contract/agenda.ts';
import { summarizeScore } from '@padel/core/domain/matchScore.ts';
import { joinDetails } from '@padel/core/i18n/format.ts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { useUserId } from '../../state/session';
import { Avatar } from '../../ui/Avatar';
import { AnswerButton, IconDisc, PendingActionRow } from './PendingActionRow';
import { useGameText } from './useGameText';

export function ScoreRow({ score }: { score: PendingScore }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const { time, timeAndClub, formatShortName } = useGameText(score);
  const confirmation = useApiMutation('POST /matches/:matchId/result/confirmation');
  const params = { matchId: score.matchId };
  const openMatch = () => navigation.navigate('Match', params);
  if (!score.result) {
    return (
      <PendingActionRow
        leading={<IconDisc icon={ClipboardList} />}
        title={t('agenda.scoreQuestion')}
        description={timeAndClub}
        onOpen={openMatch}
      >
        <AnswerButton
          label={t('agenda.report')}
          onPress={() => navigation.navigate('Match', { ...params, sheet: 'score' })}
        />
      </PendingActionRow>
    );
  }
  const { reporter, partner, ...result } = score.result;
  const teamIndex = result.teamA.some((occupantId) => occupantId === userId) ? 0 : 1;
  return (
    <PendingActionRow
      leading={<Avatar user={reporter} />}
      title={t('results.summary', summarizeScore(result, teamIndex))}
      description={joinDetails(
        time,
        partner && t('agenda.partner', { name: formatShortName(partner) }),
        t('results.reportedBy', { name: formatShortName(reporter) }),
      )}
      onOpen={openMatch}
    >
      <AnswerButton
        label={t('agenda.confirm')}
        isPending={confirmation.isPending}
        onPress={() => confirmation.sendRequest({ params, body: result })}
      />
    </PendingActionRow>
  );
}
