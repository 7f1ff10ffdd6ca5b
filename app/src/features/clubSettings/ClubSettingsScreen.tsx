import type { ClubSettings } from '@padel/core/contract/clubSettingsViews.ts';
import type { ReactNode } from 'react';
import { QueryView } from '../../ui/feedback/QueryView';
import { ConsoleScreen } from '../../ui/layout/ConsoleScreen';
import { NextStepNotice } from './setup/NextStepNotice';
import { type SectionProps, useClubSettings } from './useClubSettings';

type ClubSettingsScreenProps = SectionProps & {
  title: string;
  renderFooter?: (club: ClubSettings) => ReactNode;
  children: (club: ClubSettings) => ReactNode;
};

/** A console section that needs the club's settings. For a pending club it links to the next set-up step. */
export function ClubSettingsScreen({
  clubId,
  section,
  title,
  renderFooter,
  children,
}: ClubSettingsScreenProps) {
  const query = useClubSettings(clubId);
  const club = query.data;
  return (
    <ConsoleScreen title={title} footer={club && renderFooter?.(club)}>
      {club?.status === 'pending' && <NextStepNotice club={club} currentSection={section} />}
      <QueryView query={query}>{children}</QueryView>
    </ConsoleScreen>
  );
}
