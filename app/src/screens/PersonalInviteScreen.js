import { useTranslation } from 'react-i18next';

import { PersonalInviteForm } from '../components/invites/PersonalInviteForm';

export function PersonalInviteScreen({ route }) {
  const { t } = useTranslation();
  const { guestMemberId } = route.params;
  return <PersonalInviteForm guestMemberId={guestMemberId} />;
}
