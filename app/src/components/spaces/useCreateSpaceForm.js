import { createSpaceSchema, SPACE_DEFAULTS } from '@hanjip/domain/schemas/spaceSchemas';
import { getSpaceAppearance } from '@hanjip/domain/spaceAppearance';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCreateSpaceMutation } from '../../queries/spaces';
import { showSuccess } from '../../services/feedback';
import { getFirstTab, getRoleLabel } from '../members/memberRoles';
import { useCloseScreen, useRequestForm } from '../ui/form';
import { getDeviceTimeZone } from './timeZones';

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
  const mutation = useCreateSpaceMutation();

  function openSpace(space) {
    closeScreen({ nextAction: createOpenSpaceAction(navigation.getState(), space) });
  }

  function listSpaceFields({ name, currency, member }) {
    const isProperty = kind === 'property';
    return [
      [isProperty ? t('spaceForm.propertyName') : t('spaceForm.groupName'), name],
      [t('spaceForm.currency'), currency],
      [t('spaceForm.ownRole'), isProperty && getRoleLabel(member, t)],
    ];
  }

  const form = useRequestForm({
    defaultValues: {
      name: '',
      ...getSpaceAppearance({ kind }),
      currency: SPACE_DEFAULTS.currency,
      timeZone: getDeviceTimeZone(),
      ...defaultValues,
    },
    schema: createSpaceSchema,
    buildRequest: (values, parser) => ({ ...values, ...parseFields?.(parser), kind }),
    async onSubmit(request) {
      const space = await mutation.mutateAsync(request);
      showSuccess(t('spaceForm.created', { name: space.name }));
      openSpace(space);
    },
  });

  return {
    form,
    alreadySavedProps: { mutation, listFields: listSpaceFields, onAction: openSpace },
  };
}
