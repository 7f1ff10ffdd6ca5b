import type { SeriesScope } from '@padel/core/contract/series.ts';
import { type ReactNode, useState } from 'react';
import { useEffectPreview } from '../../../api/effects';
import { useApiMutation } from '../../../api/useApiMutation';
import { SeriesScopeField } from '../../../components/SeriesScopeField';
import { EffectList } from '../../../ui/feedback/EffectList';
import { Sheet } from '../../../ui/overlays/Sheet';
import { PrimaryAction } from '../../../ui/PrimaryAction';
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
  const cancellation = useApiMutation(routeKey, { isErrorInline: true, onSuccess: onClose });
  const input = {
    params: { lessonId: id, enrollmentId: id, classId: id },
    body: { isCustomerRequest, scope },
  };
  const { preview, error } = useEffectPreview(routeKey, input);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <PrimaryAction
          variant="destructive"
          label={submitLabel}
          isPending={cancellation.isPending || !(preview ?? error)}
          error={cancellation.error ?? error}
          onPress={() => cancellation.sendRequest(input, preview)}
        />
      }
    >
      {isWeekly && <SeriesScopeField startsAt={startsAt} value={scope} onChange={setScope} />}
      {children}
      <EffectList effects={preview?.effects} />
      <Text variant="caption" color="textMuted">
        {hint}
      </Text>
    </Sheet>
  );
}
