import type { Displacement } from '@padel/core/contract/clubCalendar.ts';
import { Section } from '../../../ui/layout/Layout';
import { ListCard } from '../../../ui/layout/List';
import { DisplacementRow } from './DisplacementRow';

type DisplacementListProps = {
  title: string;
  displacements: readonly Displacement[];
  hasPhoneLinks?: boolean;
};

export function DisplacementList({ title, displacements, hasPhoneLinks }: DisplacementListProps) {
  if (displacements.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard role="group" aria-label={title}>
        {displacements.map((displacement) => (
          <DisplacementRow
            key={displacement.entry.id}
            displacement={displacement}
            hasPhoneLink={hasPhoneLinks}
          />
        ))}
      </ListCard>
    </Section>
  );
}
