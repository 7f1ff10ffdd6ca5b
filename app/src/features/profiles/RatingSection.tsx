import type { Me } from '@padel/core/contract/profiles.ts';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { Card, Stack } from '../../ui/Layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EmptyState } from '../../ui/StateViews';
import { useSportChoice } from './choices';
import { RatingCard } from './RatingCard';

/** The parts of the own profile that depend on the sport. `children` follows the rating card. */
export function RatingSection({ me, children }: { me: Me; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sportChoice = useSportChoice();
  const [sport, setSport] = useState(me.mainSport);
  const rating = me.ratings.find((candidate) => candidate.sport === sport);
  const openQuestionnaire = () => navigation.navigate('Questionnaire', { sport });
  return (
    <>
      <Stack gap={8}>
        <SegmentedControl {...sportChoice} value={sport} onChange={setSport} />
        {rating ? (
          <RatingCard rating={rating} />
        ) : (
          <Card padding={0}>
            <EmptyState icon={ClipboardList} title={t('profile.noRating')}>
              <Button label={t('questionnaire.start')} onPress={openQuestionnaire} />
            </EmptyState>
          </Card>
        )}
        {rating?.ratedMatchCount === 0 && !rating.isVerified && (
          <Button variant="plain" label={t('questionnaire.retake')} onPress={openQuestionnaire} />
        )}
      </Stack>
      {children}
    </>
  );
}
