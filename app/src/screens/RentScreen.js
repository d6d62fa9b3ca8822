import { ManagerRentView } from '../components/collection/ManagerRentView';
import { TenantRentView } from '../components/rent/TenantRentView';
import { Screen } from '../components/ui';
import { useCurrentSpace } from '../hooks/useCurrentSpace';

export function RentScreen({ navigation, route }) {
  const { ownMember } = useCurrentSpace();

  return (
    <Screen isTab>
      {ownMember.isManager ? (
        <ManagerRentView
          selectedPeriod={route.params.period}
          onSelectPeriod={(period) => navigation.setParams({ period })}
        />
      ) : (
        <TenantRentView />
      )}
    </Screen>
  );
}
