import { parseEnum, SPORTS } from '@padel/core/enums.ts';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useGoBack } from '../../screenPaths/useAppNavigation';
import { Questionnaire } from './Questionnaire';

export function QuestionnaireScreen({ sport }: ScreenProps<'Questionnaire'>) {
  const goBack = useGoBack();
  return <Questionnaire sport={parseEnum(SPORTS, sport) ?? 'padel'} onComplete={goBack} />;
}
