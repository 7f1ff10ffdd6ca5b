import { DAY_MS } from '@padel/core/domain/dates.ts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../screenPaths/useAppNavigation';
import { useNow } from '../state/serverTime';
import { ScrollRow, Section } from '../ui/layout/Layout';
import { Text } from '../ui/Text';
import { MIN_TOUCH_SIZE, useIsCompact } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { ClassCard } from './ClassCard';
import { type ClassFilter, useClasses } from './useClasses';

/** The coming classes of a club or a coach, or else of the city. It shows nothing unless there is one. */
export function ClassStrip(filter: Omit<ClassFilter, 'period'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const width = useIsCompact() ? 256 : 288;
  const weekEndMs = useNow() + 7 * DAY_MS;
  const { items = [], nextCursor } = useClasses(filter).data ?? {};
  const weekItems = items.filter(({ startsAt }) => Date.parse(startsAt) <= weekEndMs);
  const period = weekItems.length > 0 ? 'week' : 'later';
  const shownItems = period === 'week' ? weekItems : items;
  if (!shownItems[0]) return null;

  const countText = `${shownItems.length}${nextCursor && shownItems.length === items.length ? '+' : ''}`;
  return (
    <Section
      title={t(period === 'week' ? 'classes.thisWeek' : 'classes.title')}
      action={
        items.length > 1 && (
          <Touchable
            style={styles.link}
            onPress={() => navigation.navigate('Classes', { ...filter, period })}
          >
            <Text variant="captionStrong" color="primary">
              {shownItems.length > 1 ? t('classes.seeAll', { countText }) : t('common.showAll')}
            </Text>
          </Touchable>
        )
      }
    >
      {shownItems.length === 1 ? (
        <ClassCard groupClass={shownItems[0]} />
      ) : (
        <ScrollRow>
          {shownItems.map((item) => (
            <ClassCard key={item.id} groupClass={item} width={width} />
          ))}
        </ScrollRow>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
