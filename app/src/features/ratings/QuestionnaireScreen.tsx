import { canRetakeQuestionnaire } from '@padel/core/domain/ratingQuestionnaire.ts';
import { parseEnum, SPORTS } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { FindCoachButton } from '../../components/FindCoachButton';
import { useCommitments } from '../../components/useCommitments';
import { useOwnRating } from '../../components/useOwnRating';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useGoBack } from '../../screenPaths/useAppNavigation';
import { Notice } from '../../ui/feedback/Notice';
import { Screen } from '../../ui/layout/Screen';
import { Questionnaire } from './Questionnaire';

export function QuestionnaireScreen(params: ScreenProps<'Questionnaire'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const sport = parseEnum(SPORTS, params.sport) ?? 'padel';
  const rating = useOwnRating(sport);
  const competitiveSports = useCommitments()?.competitiveSports ?? [];
  if (!rating || canRetakeQuestionnaire(rating, competitiveSports))
    return <Questionnaire sport={sport} onComplete={goBack} />;
  return (
    <Screen title={t('onboarding.yourLevel')}>
      <Notice message={t('errors.questionnaire_locked')} />
      <FindCoachButton />
    </Screen>
  );
}
