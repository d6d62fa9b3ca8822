import { useTranslation } from 'react-i18next';

import { FormLoader } from '../components/form';
import { PersonalInviteForm } from '../components/invites/PersonalInviteForm';
import { useHousehold } from '../hooks/useHousehold';

export function PersonalInviteScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, guestMemberId } = route.params;
  const householdQuery = useHousehold(spaceId);
  return (
    <FormLoader title={t('invites.personal')} query={householdQuery}>
      {(household) => <PersonalInviteForm household={household} guestMemberId={guestMemberId} />}
    </FormLoader>
  );
}
