import type { ClassDetails } from '@padel/core/contract/classes.ts';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../api/useApiMutation';
import { useNow } from '../../../state/serverTime';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { QueryView } from '../../../ui/feedback/QueryView';
import { SwitchRow } from '../../../ui/fields/SwitchRow';
import { Section } from '../../../ui/layout/Layout';
import { ListCard } from '../../../ui/layout/List';
import { Screen } from '../../../ui/layout/Screen';
import { CancellationSheet } from '../../lessons/console/CancellationSheet';
import { OrderCard } from '../../orders/OrderCard';
import { usePolledOrder } from '../../orders/usePolledOrder';
import { ClassHeader } from '../ClassHeader';
import { describeMinimum, hasLaterWeeks, isClassOpen } from '../classRules';
import { ClassWeeks } from '../ClassWeeks';
import { ShareClassButton } from '../ShareClassButton';
import { ClassRoster } from './ClassRoster';
import { EditClassSheet } from './EditClassSheet';
import { MoveClassSheet } from './MoveClassSheet';

function CourtOrderSection({ classId }: { classId: string }) {
  const { t } = useTranslation();
  const query = usePolledOrder(classId);
  return (
    <Section title={t('orders.charges.court')}>
      <QueryView query={query} cardCount={1}>
        {(order) => <OrderCard order={order} />}
      </QueryView>
    </Section>
  );
}

/** A class's screen as its coach sees it. */
export function TaughtClassView({ groupClass }: { groupClass: ClassDetails }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'edit' | 'move' | 'cancel'>();
  const closeSheet = () => setSheet(undefined);
  const update = useApiMutation('PATCH /classes/:classId');
  const { id: classId } = groupClass;
  const isOpen = isClassOpen(groupClass, useNow());
  const minimumText = describeMinimum(t, groupClass);
  const canInvite = isOpen && groupClass.studentCount < groupClass.maxStudents;
  return (
    <Screen
      title={t('classes.class')}
      scrollKey={groupClass.status}
      footer={
        canInvite && <ShareClassButton groupClass={groupClass} label={t('classes.coach.invite')} />
      }
    >
      <ClassHeader groupClass={groupClass} />
      {isOpen && minimumText ? (
        <ListCard>
          <SwitchRow
            label={t('classes.coach.ignoreMinimum')}
            description={groupClass.ignoresMinimum ? undefined : minimumText}
            value={groupClass.ignoresMinimum}
            isDisabled={update.isPending}
            onChange={(ignoresMinimum) =>
              update.sendRequest({ params: { classId }, body: { ignoresMinimum } })
            }
          />
        </ListCard>
      ) : null}
      <ClassRoster groupClass={groupClass} />
      <ClassWeeks groupClass={groupClass} />
      {groupClass.court && <CourtOrderSection classId={classId} />}
      {isOpen && (
        <>
          {!groupClass.court && <Notice message={t('coaches.externalClubHint')} />}
          <Button icon={Pencil} label={t('classes.coach.edit')} onPress={() => setSheet('edit')} />
          <Button
            icon={CalendarClock}
            label={t('classes.coach.move')}
            onPress={() => setSheet('move')}
          />
          <Button
            variant="secondaryDestructive"
            label={t('classes.coach.cancel')}
            onPress={() => setSheet('cancel')}
          />
          {sheet === 'edit' && <EditClassSheet groupClass={groupClass} onClose={closeSheet} />}
          {sheet === 'move' && <MoveClassSheet groupClass={groupClass} onClose={closeSheet} />}
          {sheet === 'cancel' && (
            <CancellationSheet
              title={t('classes.coach.cancel')}
              submitLabel={t('classes.coach.cancel')}
              hint={t('classes.coach.cancelHint')}
              routeKey="POST /classes/:classId/cancellation"
              subject={groupClass}
              isWeekly={hasLaterWeeks(groupClass)}
              onClose={closeSheet}
            />
          )}
        </>
      )}
    </Screen>
  );
}
