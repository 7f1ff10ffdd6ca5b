import type { Sport } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import type { ButtonProps } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { PrimaryAction } from '../../ui/PrimaryAction';

/** Replaces a footer's action while the player has no rating in `sport`. */
export function QuestionnaireAction({
  sport,
  variant = 'primary',
}: Pick<ButtonProps, 'variant'> & { sport: Sport }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <Notice message={t('errors.rating_required')} />
      <PrimaryAction
        variant={variant}
        label={t('questionnaire.start')}
        onPress={() => navigation.navigate('Questionnaire', { sport })}
      />
    </>
  );
}
