import type { Shift } from '@padel/core/contract/shifts.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import Receipt from 'lucide-react-native/icons/receipt';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../api/account';
import type { ListQuery } from '../../api/useApiList';
import { QueryPlaceholder } from '../../ui/feedback/QueryView';
import { EmptyState } from '../../ui/feedback/StateViews';
import { Tabs } from '../../ui/fields/Tabs';
import { Card } from '../../ui/layout/Layout';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { Text } from '../../ui/Text';
import { createStyles, useIsWide } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { ShiftLineRow, ShiftTableHeader } from './ShiftLineRow';
import { type LineType, useReductions } from './useShiftLines';

type LineListProps = { query: ListQuery<Shift>; onOpenOrder: (orderId: string) => void };

function LineList({ lineType, query, onOpenOrder }: LineListProps & { lineType: LineType }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const styles = useStyles();
  const isWide = useIsWide();
  const today = useToday();
  const lines = query.data?.items;
  if (!lines) return <QueryPlaceholder query={query} />;
  if (lines.length === 0)
    return (
      <EmptyState
        icon={Receipt}
        title={t(`shifts.empty.${lineType}`)}
        message={t(`shifts.hints.${lineType}`)}
      />
    );

  const dates = lines.map(({ occurredAt }) => getWallDate(occurredAt));
  return (
    <>
      <Card gap={0} padding={0}>
        {isWide && <ShiftTableHeader hasMethod={lineType === 'transfers'} />}
        {lines.map((line, index) => (
          <Fragment key={line.id}>
            {dates[index] !== (dates[index - 1] ?? today) && (
              <Text variant="captionStrong" color="textMuted" style={styles.date}>
                {formatDay(getWallDate(line.occurredAt))}
              </Text>
            )}
            <ShiftLineRow line={line} onOpenOrder={onOpenOrder} />
          </Fragment>
        ))}
      </Card>
      <ShowMoreButton query={query} variant="secondary" />
    </>
  );
}

/** `query` reads the shift's transfers. The current shift has no `shiftId`. */
type ShiftLinesProps = LineListProps & { clubId: string; shiftId?: string };

function ReductionList({ clubId, shiftId, onOpenOrder }: ShiftLinesProps) {
  return (
    <LineList
      lineType="reductions"
      query={useReductions(clubId, shiftId)}
      onOpenOrder={onOpenOrder}
    />
  );
}

export function ShiftLines(props: ShiftLinesProps) {
  const { t } = useTranslation();
  const [lineType, setLineType] = useState<LineType>('transfers');
  const reductionCount = props.query.data?.reductionCount ?? 0;
  return (
    <>
      <Tabs<LineType>
        label={t('shifts.title')}
        options={[
          { value: 'transfers', label: t('shifts.lineTypes.transfers') },
          { value: 'reductions', label: `${t('shifts.lineTypes.reductions')} · ${reductionCount}` },
        ]}
        value={lineType}
        onChange={setLineType}
      />
      {lineType === 'transfers' ? (
        <LineList {...props} lineType={lineType} />
      ) : (
        <ReductionList {...props} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  date: { paddingHorizontal: 16, paddingVertical: 4, backgroundColor: colors.background },
}));
