import { isChargeUnpaid } from '@hanjip/domain/rentCharges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../ui';
import { CHARGE_ACTION_APPEARANCES } from './chargeActions';

/**
 * The manager's secondary actions on a charge. `onSelect` receives the chosen action's name.
 * `isMarkPaidOffered` is false where the screen's main button already does that.
 */
export function ChargeManagement({ charge, isMarkPaidOffered, onSelect }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  const isUnpaid = isChargeUnpaid(charge);
  const actions = [
    isMarkPaidOffered && 'markPaid',
    charge.status === 'paid' && 'undoPayment',
    charge.status === 'voided' && 'restore',
    isUnpaid && 'correct',
    isUnpaid && 'void',
  ].filter(Boolean);

  return (
    <>
      <SectionHeader title={t('rent.manage')} />
      <RowGroup>
        {actions.map((name) => (
          <ListRow
            key={name}
            title={t(`rent.actions.${name}.label`)}
            subtitle={t(`rent.actions.${name}.hint`)}
            leading={<IconTile {...CHARGE_ACTION_APPEARANCES[name]} />}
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
              spaceId: space.id,
              memberId: charge.memberId,
            })
          }
        />
      </RowGroup>
    </>
  );
}
