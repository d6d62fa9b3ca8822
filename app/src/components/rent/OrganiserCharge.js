import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { useChargesQuery } from '../../queries/charges';
import { SectionHeader } from '../ui';
import { OwnChargeCard } from './OwnChargeCard';
import { findFeaturedCharge } from './rentOverview';

/** The own charge of a manager who lives in the property, above everyone else's. */
export function OrganiserCharge() {
  const { t } = useTranslation();
  const { space, ownMember } = useCurrentSpace();
  const { data: charges = [] } = useChargesQuery(space.id, { memberId: ownMember.id });
  const featuredCharge = findFeaturedCharge(charges);
  if (!featuredCharge) return null;

  return (
    <>
      <OwnChargeCard charge={featuredCharge} />
      <SectionHeader title={t('rent.everyonesRent')} />
    </>
  );
}
