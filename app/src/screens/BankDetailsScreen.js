import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BankDetailsForm } from '../components/settlements/BankDetailsForm';
import { Card, Checkbox, Field, Text } from '../components/ui';
import { FormLoader } from '../components/ui/form';
import { spacing } from '../config/theme';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { useFormatters } from '../hooks/useFormatters';
import { useOwnBankDetailsQuery, useSetOwnBankDetailsMutation } from '../queries/bankDetails';

/** Each space shows the account that saving would replace. None is checked without a tap. */
function OtherSpacesField({ otherSpaces, value, onChange }) {
  const { t } = useTranslation();
  const { isolateLeftToRight } = useFormatters();

  return (
    <Field label={t('bankDetails.otherSpaces')} hint={t('bankDetails.otherSpacesHint')}>
      <Card variant="outlined" padding={spacing.md}>
        {otherSpaces.map(({ spaceId, spaceName, bankDetails }) => (
          <Checkbox
            key={spaceId}
            label={spaceName}
            description={bankDetails ? isolateLeftToRight(bankDetails.accountNumber) : undefined}
            isChecked={value.includes(spaceId)}
            onChange={(isChecked) =>
              onChange(isChecked ? [...value, spaceId] : value.filter((id) => id !== spaceId))
            }
          />
        ))}
      </Card>
    </Field>
  );
}

export function BankDetailsScreen() {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const query = useOwnBankDetailsQuery(space.id);
  const mutation = useSetOwnBankDetailsMutation(space.id);
  const [otherSpaceIds, setOtherSpaceIds] = useState([]);
  const title = t('bankDetails.ownTitle');

  // A removal applies to this space only.
  const buildVariables = (bankDetails) => ({ bankDetails, ...(bankDetails && { otherSpaceIds }) });

  return (
    <FormLoader title={title} query={query}>
      {({ bankDetails, otherSpaces, sourceSpace }) => (
        <BankDetailsForm
          title={title}
          visibilityMessage={t('bankDetails.ownVisibility', { spaceName: space.name })}
          bankDetails={bankDetails}
          initialValues={bankDetails ?? sourceSpace?.bankDetails}
          mutation={mutation}
          buildVariables={buildVariables}
        >
          {!bankDetails && sourceSpace && (
            <Text variant="caption" color="textSecondary">
              {t('bankDetails.copiedFrom', { spaceName: sourceSpace.spaceName })}
            </Text>
          )}
          {otherSpaces.length > 0 && (
            <OtherSpacesField
              otherSpaces={otherSpaces}
              value={otherSpaceIds}
              onChange={setOtherSpaceIds}
            />
          )}
        </BankDetailsForm>
      )}
    </FormLoader>
  );
}
