import { useTranslation } from 'react-i18next';

import { BankDetailsForm } from '../components/settlements/BankDetailsForm';
import { Text } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useSetRentBankDetailsMutation, useSpacesQuery } from '../queries/spaces';

function isOwnedByUser({ member }) {
  return member.role === 'landlord';
}

/** Returns another property of the same landlord whose account can fill the empty form of `space`. */
function findSourceSpace(space, spaces = []) {
  if (space.bankDetails || !isOwnedByUser(space)) return undefined;
  return spaces.find(
    (other) => other.id !== space.id && isOwnedByUser(other) && Boolean(other.bankDetails),
  );
}

export function RentBankDetailsScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const mutation = useSetRentBankDetailsMutation(space.id);
  const sourceSpace = findSourceSpace(space, useSpacesQuery().data);

  return (
    <BankDetailsForm
      title={t('spaceSettings.rentAccount')}
      visibilityMessage={t('spaceSettings.rentAccountIntro')}
      bankDetails={space.bankDetails}
      initialValues={space.bankDetails ?? sourceSpace?.bankDetails}
      mutation={mutation}
    >
      {sourceSpace && (
        <Text variant="caption" color="textSecondary">
          {t('bankDetails.copiedFrom', { spaceName: sourceSpace.name })}
        </Text>
      )}
    </BankDetailsForm>
  );
}
