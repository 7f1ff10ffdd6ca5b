import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import { getWallDate } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../api/account';
import { isSecured, useItemUpdates } from '../../components/agenda/useAgenda';
import { Row, Stack } from '../../ui/layout/Layout';
import { Heading, Text } from '../../ui/Text';
import { PaletteContext } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { ItemCard } from './ItemCard';

/** A socket has a limited number of channels, so only the nearest items follow their own. */
const FOLLOWED_ITEM_COUNT = 10;

const getMonth = (dateOrTimestamp: string) => dateOrTimestamp.slice(0, 'YYYY-MM'.length);

/** Adds the flags that depend on an item's index and on the previous item. */
export function toAgendaRows(items: readonly AgendaItem[], today: string) {
  const nextItem = items.find(isSecured);
  return items.map((item, index) => {
    const previousStart = items[index - 1]?.startsAt;
    return {
      id: item.id,
      item,
      isNext: item === nextItem,
      isFollowed: index < FOLLOWED_ITEM_COUNT && item.status === 'confirmed',
      isFirstOfDate: getWallDate(item.startsAt) !== getWallDate(previousStart ?? ''),
      isFirstOfMonth: getMonth(item.startsAt) !== getMonth(previousStart ?? today),
    };
  });
}

function DateLabel({ startsAt }: { startsAt: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isToday = useToday() === getWallDate(startsAt);
  return (
    <>
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'primary' : 'textMuted'}
      >
        {isToday ? t('agenda.today') : formatDate(startsAt, 'shortWeekday')}
      </Text>
      <Text variant="title" color={isToday ? 'primary' : 'text'}>
        {formatDate(startsAt, 'day')}
      </Text>
    </>
  );
}

export function AgendaRow({ item, ...row }: ReturnType<typeof toAgendaRows>[number]) {
  const { formatDate } = useFormat();
  useItemUpdates(row.isFollowed ? item : undefined);
  return (
    <Stack gap={8}>
      {row.isFirstOfMonth && (
        <Heading variant="bodyStrong" color="textMuted">
          {formatDate(item.startsAt, 'monthYear')}
        </Heading>
      )}
      <Row align="flex-start">
        <Stack aria-hidden gap={0} align="center" style={styles.date}>
          {row.isFirstOfDate && <DateLabel startsAt={item.startsAt} />}
        </Stack>
        <PaletteContext value={row.isNext ? 'court' : 'default'}>
          <ItemCard item={item} isNext={row.isNext} />
        </PaletteContext>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 44, paddingTop: 14 } });
