import type { LessonType } from '@padel/core/contract/coachViews.ts';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { ListCard, ListRow } from '../../../ui/layout/List';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import { useLessonFormat } from '../useLessonFormat';
import type { CoachSectionProps } from './CoachSectionProps';
import { LessonTypeSheet } from './LessonTypeSheet';

export function PricesSection({ coach }: CoachSectionProps) {
  const { t } = useTranslation();
  const { toLessonTypeOption } = useLessonFormat();
  const [editTarget, setEditTarget] = useState<{ lessonType?: LessonType }>();
  return (
    <ConsoleScreen
      title={t('coachConsole.prices.title')}
      footer={
        <PrimaryAction
          icon={Plus}
          label={t('coachConsole.prices.add')}
          onPress={() => setEditTarget({})}
        />
      }
    >
      {coach.lessonTypes.length > 0 ? (
        <ListCard>
          {coach.lessonTypes.map((lessonType) => (
            <ListRow
              key={lessonType.id}
              {...toLessonTypeOption(lessonType)}
              isStrong
              onPress={() => setEditTarget({ lessonType })}
            />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          icon={Tag}
          title={t('coachConsole.setup.prices')}
          message={t('coachConsole.prices.hint')}
        />
      )}
      {editTarget && (
        <LessonTypeSheet {...editTarget} coach={coach} onClose={() => setEditTarget(undefined)} />
      )}
    </ConsoleScreen>
  );
}
