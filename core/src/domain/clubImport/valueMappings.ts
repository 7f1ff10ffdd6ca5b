import type { ImportOptions, RowIssue } from '../../contract/clubImport.ts';
import { LIMITS } from '../../limits.ts';
import { type CourtFinder, type ImportCourt, splitCourtLabels } from './courtNames.ts';
import { IGNORED_COURT, type ImportField, type MappedField, METHOD_COLUMNS } from './fields.ts';
import { createFormatMapping } from './formatMapping.ts';
import { parseAmount } from './parseAmount.ts';
import type { ImportRecord } from './records.ts';
import { recognizeMethod, recognizePaidState, recognizeStatus } from './vocabulary.ts';

/** `answers[index]` is the manager's choice for `unknownTexts[index]`, which depends on no answer. */
function createMapping<Value>(
  field: MappedField & ImportField,
  texts: readonly string[],
  recognizeValue: (text: string) => Value | undefined,
  answers: readonly (Value | '' | undefined)[] = [],
) {
  const unknownTexts = [...new Set(texts)]
    .filter((text) => text && !recognizeValue(text))
    .slice(0, LIMITS.importMappedValues);

  /** Adds an error to `issues` if `text` is neither recognized nor answered. */
  function readValue(text: string, issues: RowIssue[]): Value | undefined {
    const value = recognizeValue(text) ?? (answers[unknownTexts.indexOf(text)] || undefined);
    const code = field === 'court' ? 'unknownCourt' : 'unknownValue';
    if (text && !value) issues.push({ code, field, value: text.slice(0, LIMITS.nameLength) });
    return value;
  }
  return { unknownTexts, readValue };
}

export function hasPaidAmount({ paid }: ImportRecord): boolean {
  return /\d/.test(paid);
}

function hasMethodAmounts(record: ImportRecord): boolean {
  return METHOD_COLUMNS.some(({ field }) => record[field] && parseAmount(record[field]));
}

export function createValueMappings(
  records: readonly ImportRecord[],
  { courts, findCourt }: { courts: readonly ImportCourt[]; findCourt: CourtFinder },
  options: ImportOptions,
) {
  const courtTexts = new Set(records.map(({ court }) => court));
  const listCourtLabels = (text: string) =>
    findCourt(text)
      ? [text]
      : splitCourtLabels(text, (label) => courtTexts.has(label) || findCourt(label) !== undefined);
  const courtAnswers = options.courtIds?.map((courtId) =>
    courtId === IGNORED_COURT ? IGNORED_COURT : courts.find(({ id }) => id === courtId),
  );
  const courtLabels = [...courtTexts].flatMap(listCourtLabels);
  const statuses = records.map(({ status }) => status);
  const paidWords = records.map((record) => (hasPaidAmount(record) ? '' : record.paid));
  const methods = records.map((record) => (hasMethodAmounts(record) ? '' : record.paymentMethod));
  return {
    listCourtLabels,
    court: createMapping<ImportCourt | typeof IGNORED_COURT>(
      'court',
      courtLabels,
      findCourt,
      courtAnswers,
    ),
    status: createMapping('status', statuses, recognizeStatus, options.statuses),
    paid: createMapping('paid', paidWords, recognizePaidState, options.paidStates),
    paymentMethod: createMapping('paymentMethod', methods, recognizeMethod, options.paymentMethods),
    format: createFormatMapping(records, options.formatStatuses),
  };
}

export type ValueMappings = ReturnType<typeof createValueMappings>;
