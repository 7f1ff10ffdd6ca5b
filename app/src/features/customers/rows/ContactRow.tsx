import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type CustomerContact, formatCustomerName } from '../../../components/texts/customerText';
import { Avatar } from '../../../ui/Avatar';
import { Stack } from '../../../ui/layout/Layout';
import { ListRow } from '../../../ui/layout/List';
import { createStyles, RADIUS, useIsWide } from '../../../ui/theme';

export const BALANCE_COLUMN_WIDTH = 160;

export type RowProps = { isHighlighted?: boolean; onPress: () => unknown };

type ContactRowProps = RowProps & {
  contact: CustomerContact;
  description: string;
  balance: ReactNode;
  /** The figures under a `CustomerTableHeader`. */
  counts?: ReactNode;
};

export function ContactRow({
  contact,
  description,
  balance,
  counts,
  isHighlighted,
  onPress,
}: ContactRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={isHighlighted && styles.highlighted}>
      <ListRow
        leading={
          <View aria-hidden>
            <Avatar user={{ id: contact.id, displayName: contact.name }} size={36} />
          </View>
        }
        label={formatCustomerName(t, contact)}
        isStrong
        description={description}
        badge={!isWide && balance}
        trailing={
          isWide && (
            <>
              {counts}
              <Stack
                gap={0}
                align="flex-end"
                style={counts ? styles.balanceColumn : styles.balance}
              >
                {balance}
              </Stack>
            </>
          )
        }
        onPress={onPress}
      />
    </View>
  );
}

export function NewCustomerRow({ isHighlighted, onPress }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={isHighlighted && styles.highlighted}>
      <ListRow
        icon={UserPlus}
        color="primary"
        label={t('customers.newCustomer')}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  highlighted: { borderRadius: RADIUS.control, backgroundColor: colors.primarySubtle },
  balanceColumn: { width: BALANCE_COLUMN_WIDTH },
  balance: { maxWidth: '45%' },
}));
