import type { VerifiablePlayer } from '@padel/core/contract/coachViews.ts';
import { SPORTS } from '@padel/core/enums.ts';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../../api/useApiList';
import { Notice } from '../../../ui/feedback/Notice';
import { EmptyState } from '../../../ui/feedback/StateViews';
import { SegmentedControl } from '../../../ui/fields/SegmentedControl';
import { TextField } from '../../../ui/fields/TextField';
import { useSearchField } from '../../../ui/fields/useSearchField';
import { ConsoleScreen } from '../../../ui/layout/ConsoleScreen';
import { PagedList } from '../../../ui/layout/PagedList';
import type { CoachSectionProps } from './CoachSectionProps';
import { VerifiablePlayerRow } from './VerifiablePlayerRow';
import { VerifySheet } from './VerifySheet';

export function VerifySection({ coach: { sports, isCertified } }: CoachSectionProps) {
  const { t } = useTranslation();
  const { searchText: name, searchField } = useSearchField(t('coaches.searchByName'));
  const [sport, setSport] = useState(sports[0] ?? SPORTS[0]);
  const [player, setPlayer] = useState<VerifiablePlayer>();
  const query = useApiList(
    'POST /me/coach/player-searches',
    isCertified ? { body: { sport, text: name } } : null,
  );
  return (
    <ConsoleScreen title={t('coachConsole.verify.title')} isScrollable={!isCertified}>
      {isCertified ? (
        <PagedList
          query={query}
          header={
            <>
              {sports.length > 1 && (
                <SegmentedControl
                  label={t('common.sport')}
                  options={sports.map((value) => ({ value, label: t(`sports.${value}`) }))}
                  value={sport}
                  onChange={setSport}
                />
              )}
              <TextField {...searchField} />
            </>
          }
          renderItem={(item) => (
            <VerifiablePlayerRow player={item} onPress={() => setPlayer(item)} />
          )}
          emptyState={
            <EmptyState
              icon={Search}
              title={t(name ? 'coachConsole.verify.notFound' : 'coaches.searchByName')}
              message={t('coachConsole.verify.searchHint')}
            />
          }
        />
      ) : (
        <Notice message={t('errors.coach_not_certified')} />
      )}
      {player && <VerifySheet player={player} sport={sport} onClose={() => setPlayer(undefined)} />}
    </ConsoleScreen>
  );
}
