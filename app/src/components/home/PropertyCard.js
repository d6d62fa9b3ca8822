import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { Card, CardHeading, Icon, IconTile, Touchable } from '../ui';
import { ChargeCounts } from './ChargeCounts';
import { PropertyNotes } from './PropertyNotes';

export function PropertyCard({ property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spaceId, name, tenantCount, paidCount, pendingCount, overdueCount } = property;

  return (
    <Card>
      <Touchable
        aria-label={t('dashboard.propertyLabel', { name, paidCount, pendingCount, overdueCount })}
        onPress={() => navigation.navigate('Space', { spaceId, screen: 'Rent' })}
        style={styles.overview}
      >
        <CardHeading
          leading={<IconTile icon="home-city-outline" />}
          title={name}
          subtitle={t('dashboard.tenantCount', { count: tenantCount })}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
        />
        <ChargeCounts property={property} />
      </Touchable>
      <PropertyNotes property={property} />
    </Card>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
