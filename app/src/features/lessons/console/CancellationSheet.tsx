import type { SeriesScope } from '@padel/core/contract/series.ts';
import { type ReactNode, useState } from 'react';
import { usePreviewedMutation } from '../../../api/usePreviewedMutation';
import { SeriesScopeField } from '../../../components/fields/SeriesScopeField';
import { EffectList } from '../../../ui/feedback/EffectList';
import { FormSheet } from '../../../ui/overlays/FormSheet';
import { Text } from '../../../ui/Text';

type CancellationRouteKey =
  | 'POST /me/coach/lessons/:lessonId/cancellation'
  | 'POST /me/coach/enrollments/:enrollmentId/cancellation'
  | 'POST /classes/:classId/cancellation';

type CancellationSheetProps = {
  title: string;
  submitLabel: string;
  /** Who is told. */
  hint: string;
  routeKey: CancellationRouteKey;
  subject: { id: string; startsAt: string };
  isWeekly: boolean;
  isCustomerRequest?: boolean;
  onClose: () => void;
  children?: ReactNode;
};

/** A coach's cancellation of one week or of the following ones, with what it would do. */
export function CancellationSheet({
  title,
  submitLabel,
  hint,
  routeKey,
  subject: { id, startsAt },
  isWeekly,
  isCustomerRequest,
  onClose,
  children,
}: CancellationSheetProps) {
  const [scope, setScope] = useState<SeriesScope>('single');
  const input = {
    params: { lessonId: id, enrollmentId: id, classId: id },
    body: { isCustomerRequest, scope },
  };
  const cancellation = usePreviewedMutation(routeKey, input, { onSuccess: onClose });
  return (
    <FormSheet
      title={title}
      form={cancellation}
      submitLabel={submitLabel}
      submitVariant="destructive"
      onSubmit={cancellation.sendRequest}
      onClose={onClose}
    >
      {isWeekly && <SeriesScopeField startsAt={startsAt} value={scope} onChange={setScope} />}
      {children}
      <EffectList effects={cancellation.effects} />
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    </FormSheet>
  );
}
