import { ANSWER_INDEXES, QUESTIONS } from '@padel/core/domain/ratingQuestionnaire.ts';
import type { Sport } from '@padel/core/enums.ts';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
import { updateDrafts, useDrafts } from '../../state/drafts';
import { ProgressBar } from '../../ui/feedback/ProgressBar';
import { RadioList } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { PrimaryAction } from '../../ui/PrimaryAction';
import { Heading, Text } from '../../ui/Text';

/** Asks one question per step. Choosing an answer advances, and the last step has the submit button. */
export function Questionnaire({
  sport,
  onExit,
  onComplete,
}: {
  sport: Sport;
  /** Replaces the navigation of the first question's back button. */
  onExit?: () => void;
  onComplete?: () => void;
}) {
  const { t } = useTranslation();
  const draftName = `${sport}Questionnaire` as const;
  const draft = useDrafts()[draftName] ?? { questionIndex: 0, answers: [] };
  const { questionIndex, answers } = draft;
  const updateDraft = (change: Partial<typeof draft>) =>
    updateDrafts({ [draftName]: { ...draft, ...change } });
  const submission = useApiMutation('PUT /me/questionnaires/:sport', {
    onSuccess: onComplete,
    isErrorInline: true,
  });
  const { id } = QUESTIONS[questionIndex] ?? QUESTIONS[0];
  const isLast = questionIndex === QUESTIONS.length - 1;
  const progressLabel = t('questionnaire.progress', {
    number: questionIndex + 1,
    total: QUESTIONS.length,
  });
  const question = t(`questionnaire.${id}.question`);

  function selectAnswer(answer: number) {
    updateDraft({
      answers: Object.assign([...answers], { [questionIndex]: answer }),
      questionIndex: isLast ? questionIndex : questionIndex + 1,
    });
  }

  async function submitAnswers() {
    if (await submission.sendRequest({ params: { sport }, body: { answers } }))
      updateDrafts({ [draftName]: undefined });
  }
  return (
    <Screen
      title={t(`sports.${sport}`)}
      onBack={questionIndex > 0 ? () => updateDraft({ questionIndex: questionIndex - 1 }) : onExit}
      footer={
        isLast && (
          <PrimaryAction
            label={t('questionnaire.submit')}
            disabledReason={
              answers.length < QUESTIONS.length ? t('questionnaire.chooseAnswer') : undefined
            }
            isPending={submission.isPending}
            error={submission.error}
            onPress={submitAnswers}
          />
        )
      }
    >
      <ProgressBar label={progressLabel} fraction={(questionIndex + 1) / QUESTIONS.length} />
      <Text variant="caption" color="textMuted">
        {progressLabel}
      </Text>
      <Heading variant="title" aria-live="polite">
        {question}
      </Heading>
      <RadioList<number>
        label={question}
        options={ANSWER_INDEXES.map((value) => ({
          value,
          label: t(`questionnaire.${id}.answer${value}`),
        }))}
        value={answers[questionIndex]}
        onChange={selectAnswer}
      />
    </Screen>
  );
}
