import type { StatementLine } from '@padel/core/contract/payouts.ts';
import type { Period } from '@padel/core/contract/primitives.ts';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodField } from '../../components/fields/PeriodField';
import { useLanguage } from '../../state/language';
import { Button } from '../../ui/Button';
import { QueryView } from '../../ui/feedback/QueryView';
import { Section, Stack } from '../../ui/layout/Layout';
import { ShowMoreButton } from '../../ui/layout/ShowMoreButton';
import { SidePanel } from '../../ui/layout/SidePanel';
import { Text } from '../../ui/Text';
import { LedgerLineRow } from './LedgerLineRow';
import { StatementTotals } from './StatementCard';
import { downloadStatement, type StatementSource, useStatement } from './statementRequests';

const PRESETS = ['last30Days', 'thisMonth', 'lastMonth', 'lastYear'] as const;

function ExportButton({ source, period }: { source: StatementSource; period: Period }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPending, setIsPending] = useState(false);

  async function exportStatement() {
    setIsPending(true);
    await downloadStatement(source, period, language);
    setIsPending(false);
  }
  return (
    <Button
      icon={Download}
      label={t('statement.export')}
      isPending={isPending}
      onPress={exportStatement}
    />
  );
}

function StatementLines({
  source: { viewer, payeeId },
  lines,
}: {
  source: StatementSource;
  lines: readonly StatementLine[];
}) {
  const { t } = useTranslation();
  if (lines.length === 0) return <Text color="textMuted">{t('statement.empty')}</Text>;
  return (
    <Stack role="list" gap={0}>
      {lines.map((line) => (
        <LedgerLineRow
          key={line.id}
          line={line}
          label={t(`statement.kinds.${line.kind}`)}
          detail={line.bankReference}
          reversalParams={viewer === 'admin' ? { payeeId } : undefined}
        />
      ))}
    </Stack>
  );
}

type StatementPanelProps = {
  source: StatementSource;
  initialPeriod: Period;
  title?: string;
  footer?: ReactNode;
  onClose: () => void;
};

export function StatementPanel({ source, initialPeriod, title, ...panel }: StatementPanelProps) {
  const { t } = useTranslation();
  const [period = initialPeriod, setPeriod] = useState<Period>();
  const query = useStatement(source, period);
  return (
    <SidePanel {...panel} title={title ?? t('statement.title')}>
      <PeriodField presets={PRESETS} value={period} onChange={setPeriod} />
      <QueryView query={query} cardCount={2}>
        {(statement) => (
          <>
            <StatementTotals
              statement={statement}
              period={period}
              action={<ExportButton source={source} period={period} />}
            />
            <Section title={t('statement.lines')}>
              <StatementLines source={source} lines={statement.items} />
              <ShowMoreButton query={query} />
            </Section>
          </>
        )}
      </QueryView>
    </SidePanel>
  );
}
