import type { Occurrence } from '@padel/core/contract/series.ts';
import { RequestError } from '../api/RequestError';
import { PrimaryAction } from '../ui/PrimaryAction';
import { SkippedDatesNotice } from './OccurrenceList';

type QuoteFooterProps = {
  label: string;
  quote: {
    occurrences: readonly Occurrence[];
    disabledReason: string | undefined;
    isLoading: boolean;
    error: RequestError | undefined;
  };
  form: { isPending: boolean; error: RequestError | undefined; restoreEdits?: () => void };
  disabledReason?: string;
  onSubmit: () => unknown;
};

/** Submits a form whose time is quoted, and names the weeks that it will skip. */
export function QuoteFooter({ label, quote, form, disabledReason, onSubmit }: QuoteFooterProps) {
  return (
    <>
      <SkippedDatesNotice occurrences={quote.occurrences} />
      <PrimaryAction
        label={label}
        disabledReason={form.isPending ? undefined : (quote.disabledReason ?? disabledReason)}
        isPending={form.isPending || quote.isLoading}
        error={form.error ?? quote.error}
        onRestoreEdits={form.restoreEdits}
        onPress={onSubmit}
      />
    </>
  );
}
