import { useTranslation } from 'react-i18next';

import { useChargesQuery } from '../../queries/charges';
import { findFeaturedCharge } from '../../utils/rentOverview';
import { SectionHeader } from '../ui';
import { OwnChargeCard } from './OwnChargeCard';

/** The own charge of a manager who lives in the property, above everyone else's. */
export function OrganiserCharge({ household }) {
  const { t } = useTranslation();
  const { space, ownMember } = household;
  const { data: charges = [] } = useChargesQuery(space.id, { memberId: ownMember.id });
  const featuredCharge = findFeaturedCharge(charges);
  if (!featuredCharge) return null;

  return (
    <>
      <OwnChargeCard charge={featuredCharge} household={household} />
      <SectionHeader title={t('rent.everyonesRent')} />
    </>
  );
}
