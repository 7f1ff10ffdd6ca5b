import { parseEnum } from '@padel/core/enums.ts';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { ClassCard } from '../../components/ClassCard';
import { FindCoachButton } from '../../components/FindCoachButton';
import { useClasses } from '../../components/useClasses';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useParamsUpdater } from '../../screenPaths/useAppNavigation';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Tabs } from '../../ui/fields/Tabs';
import { PagedList } from '../../ui/layout/PagedList';
import { Screen } from '../../ui/layout/Screen';

const PERIODS = ['week', 'later'] as const;

export function ClassesScreen({ clubId, coachId, ...params }: ScreenProps<'Classes'>) {
  const { t } = useTranslation();
  const updateParams = useParamsUpdater<ScreenProps<'Classes'>>();
  const period = parseEnum(PERIODS, params.period) ?? 'week';
  const query = useClasses({ period, clubId, coachId });
  return (
    <Screen title={t('classes.title')} isScrollable={false}>
      <PagedList
        query={query}
        header={
          <Tabs
            label={t('classes.title')}
            options={PERIODS.map((value) => ({ value, label: t(`tournaments.periods.${value}`) }))}
            value={period}
            onChange={(value) => updateParams({ period: value })}
          />
        }
        renderItem={(item) => <ClassCard groupClass={item} />}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t('classes.emptyTitle')}
            message={t('classes.emptyMessage')}
          >
            <FindCoachButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
