import type { RequestError } from '../../../api/RequestError';
import { SkippedDatesNotice } from '../../../components/OccurrenceList';
import { PrimaryAction } from '../../../ui/PrimaryAction';
import type { useStaffQuote } from './useStaffQuote';

type QuoteFooterProps = {
  label: string;
  quote: ReturnType<typeof useStaffQuote>;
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
        disabledReason={form.isPending ? undefined : (quote.refusal ?? disabledReason)}
        isPending={form.isPending || quote.isLoading}
        error={form.error ?? quote.error}
        onRestoreEdits={form.restoreEdits}
        onPress={onSubmit}
      />
    </>
  );
}
