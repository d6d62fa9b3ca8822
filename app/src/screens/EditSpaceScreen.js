import { useTranslation } from 'react-i18next';

import { FormLoader } from '../components/form';
import { EditSpaceForm } from '../components/spaceSettings/EditSpaceForm';
import { useSpaceQuery } from '../queries/spaces';

export function EditSpaceScreen({ route }) {
  const { t } = useTranslation();
  const spaceQuery = useSpaceQuery(route.params.spaceId);
  return (
    <FormLoader title={t('spaceSettings.editDetails')} query={spaceQuery}>
      {(space) => <EditSpaceForm space={space} />}
    </FormLoader>
  );
}
