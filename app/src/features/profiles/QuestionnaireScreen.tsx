import { parseEnum, SPORTS } from '@padel/core/enums.ts';
import { useGoBack } from '../../navigation/useAppNavigation';
import { Questionnaire } from './Questionnaire';
import type { ProfileParams } from './screens';

export function QuestionnaireScreen({ sport }: ProfileParams['Questionnaire']) {
  const goBack = useGoBack();
  return (
    <Questionnaire
      sport={parseEnum(SPORTS, sport) ?? 'padel'}
      onExit={goBack}
      onComplete={goBack}
    />
  );
}
