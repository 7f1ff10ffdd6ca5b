import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import { Section } from '../../../ui/layout/Layout';
import { ListCard } from '../../../ui/layout/List';
import { useExpandableList } from '../../../ui/layout/useExpandableList';
import { DisplacementRow } from './DisplacementRow';

type DisplacementListProps = {
  title: string;
  displacements: readonly Displacement[];
  hasPhoneLinks?: boolean;
};

export function DisplacementList({ title, displacements, hasPhoneLinks }: DisplacementListProps) {
  const { shownItems, showMoreButton } = useExpandableList(displacements);
  if (displacements.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard role="group" aria-label={title}>
        {shownItems.map((displacement) => (
          <DisplacementRow
            key={displacement.entry.id}
            displacement={displacement}
            hasPhoneLink={hasPhoneLinks}
          />
        ))}
      </ListCard>
      {showMoreButton}
    </Section>
  );
}
