import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';

/**
 * The manager's secondary actions on a charge. `onSelect` receives the chosen action's name.
 * `offersMarkPaid` is false where the screen's main button already does that.
 */
export function ChargeManagement({ household, charge, offersMarkPaid, onSelect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnpaid = isChargeUnpaid(charge);
  const actions = [
    offersMarkPaid && { name: 'markPaid', icon: 'cash-check', tone: 'success' },
    charge.status === 'paid' && { name: 'undoPayment', icon: 'undo', tone: 'warning' },
    charge.status === 'voided' && { name: 'restore', icon: 'restore', tone: 'success' },
    isUnpaid && { name: 'correct', icon: 'pencil-outline', tone: 'info' },
    isUnpaid && { name: 'void', icon: 'cancel', tone: 'danger' },
  ].filter(Boolean);

  return (
    <>
      <SectionHeader title={t('rent.manage')} />
      <RowGroup>
        {actions.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`rent.actions.${name}.label`)}
            subtitle={t(`rent.actions.${name}.hint`)}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => onSelect(name)}
          />
        ))}
        <ListRow
          title={t('rent.editLease')}
          subtitle={t('rent.editLeaseHint')}
          leading={<IconTile icon="file-document-edit-outline" tone="neutral" />}
          hasChevron
          onPress={() =>
            navigation.navigate('TenancyForm', {
              spaceId: household.space.id,
              memberId: charge.memberId,
            })
          }
        />
      </RowGroup>
    </>
  );
}
