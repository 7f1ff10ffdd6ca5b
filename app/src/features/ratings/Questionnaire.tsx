import { ANSWER_INDEXES, QUESTIONS } from '@padel/core/domain/questionnaire.ts';
import type { Sport } from '@padel/core/enums.ts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/useApiMutation';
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
  onExit: () => void;
  onComplete?: () => void;
}) {
  const { t } = useTranslation();
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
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
    setAnswers(Object.assign([...answers], { [questionIndex]: answer }));
    if (!isLast) setQuestionIndex(questionIndex + 1);
  }
  return (
    <Screen
      title={t(`sports.${sport}`)}
      onBack={questionIndex > 0 ? () => setQuestionIndex(questionIndex - 1) : onExit}
      footer={
        isLast && (
          <PrimaryAction
            label={t('questionnaire.submit')}
            disabledReason={
              answers.length < QUESTIONS.length ? t('questionnaire.chooseAnswer') : undefined
            }
            isPending={submission.isPending}
            error={submission.error}
            onPress={() => submission.sendRequest({ params: { sport }, body: { answers } })}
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
