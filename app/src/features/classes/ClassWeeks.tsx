import type { ClassDetails } from '@padel/core/contract/classes.ts';
import { useTranslation } from 'react-i18next';
import { formatVacancies } from '../../components/texts/classText';
import { useAppNavigation } from '../../screenPaths/useAppNavigation';
import { Row, ScrollRow, Section } from '../../ui/layout/Layout';
import { Tile } from '../../ui/Tile';
import { useFormat } from '../../ui/useFormat';

const TILE_WIDTH = 132;

/** The coming weeks of a class, each with its free spots. */
export function ClassWeeks({ groupClass: { id, weeks } }: { groupClass: ClassDetails }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  if (weeks.every((week) => week.id === id)) return null;
  return (
    <Section title={t('classes.weeks')}>
      <ScrollRow
        role="radiogroup"
        aria-label={t('classes.weeks')}
        initialOffset={(weeks.findIndex((week) => week.id === id) - 1) * TILE_WIDTH}
      >
        {weeks.map((week) => (
          <Row key={week.id} align="stretch" style={{ width: TILE_WIDTH }}>
            <Tile
              title={formatDate(week.startsAt, 'shortDayMonth')}
              caption={formatVacancies(t, week)}
              isSelected={week.id === id}
              onPress={() => navigation.replace('Class', { classId: week.id })}
            />
          </Row>
        ))}
      </ScrollRow>
    </Section>
  );
}
