import { createSpaceSchema, SPACE_DEFAULTS } from '@hanjip/domain/schemas/spaceSchemas';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '../components/form';
import { useCreateSpaceMutation } from '../queries/spaces';
import { showSuccess } from '../services/feedback';
import { getFirstTab } from '../utils/memberRoles';
import { getDeviceTimeZone } from '../utils/timeZones';
import { useClientId } from './useClientId';
import { useRequestForm } from './useRequestForm';

/** Replaces the form with the new space, and opens its invite code on top of it. */
function createOpenSpaceAction(stack, { id: spaceId, member }) {
  const routes = [
    ...stack.routes.slice(0, -1),
    { name: 'Space', params: { spaceId, screen: getFirstTab(member) } },
    { name: 'Members', params: { spaceId, isInviteCodeOpen: true } },
  ];
  return CommonActions.reset({ ...stack, routes, index: routes.length - 1 });
}

/** `parseFields(parser)` converts the typed text of the fields that `defaultValues` adds. */
export function useCreateSpaceForm({ kind, defaultValues, parseFields }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const id = useClientId();
  const mutation = useCreateSpaceMutation();

  return useRequestForm({
    defaultValues: {
      name: '',
      currency: SPACE_DEFAULTS.currency,
      timeZone: getDeviceTimeZone(),
      ...defaultValues,
    },
    schema: createSpaceSchema,
    buildRequest: (values, parser) => ({ ...values, ...parseFields?.(parser), id, kind }),
    async onSubmit(request) {
      const space = await mutation.mutateAsync(request);
      showSuccess(t('spaceForm.created', { name: space.name }));
      closeScreen({ nextAction: createOpenSpaceAction(navigation.getState(), space) });
    },
  });
}
