import { ManagerRentView } from '../components/rent/ManagerRentView';
import { TenantRentView } from '../components/rent/TenantRentView';
import { Screen } from '../components/ui';
import { useHousehold } from '../hooks/useHousehold';

export function RentScreen({ navigation, route }) {
  const { data: household } = useHousehold(route.params.spaceId);

  return (
    <Screen isTab>
      {household.ownMember.isManager ? (
        <ManagerRentView
          household={household}
          selectedPeriod={route.params.period}
          onSelectPeriod={(period) => navigation.setParams({ period })}
        />
      ) : (
        <TenantRentView household={household} />
      )}
    </Screen>
  );
}
