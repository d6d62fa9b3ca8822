import { normalizeName } from '@hanjip/domain/names';
import {
  createSpaceSchema,
  SPACE_DEFAULTS,
  timeZoneNameSchema,
} from '@hanjip/domain/schemas/spaceSchemas';
import { getSpaceAppearance } from '@hanjip/domain/spaceAppearance';
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../hooks/useProfile';
import { AlreadySavedSheet } from '../../modals/AlreadySavedSheet';
import { DiscardGuard } from '../../modals/DiscardGuard';
import { useCreateSpaceMutation } from '../../queries/spaces';
import { getFirstTab, getRoleLabel } from '../members/memberRoles';
import { useDuplicateNameCheck } from '../members/useDuplicateNameCheck';
import { useCloseScreen, useRequestForm } from '../ui/form';
import { useSetupSpaceId } from './SetupChecklist';
import { getDeviceTimeZone } from './timeZones';

/** Returns the typed names without the empty rows, or undefined if there are none. */
function parseGuestNames(texts) {
  const guestNames = texts.map(normalizeName).filter(Boolean);
  return guestNames.length > 0 ? guestNames : undefined;
}

/**
 * Returns the `form`, and the `sheets` that its screen renders. `parseFields(parser)` converts the
 * typed text of the fields that `defaultValues` adds.
 */
export function useCreateSpaceForm({ kind, defaultValues, parseFields }) {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const [, setSetupSpaceId] = useSetupSpaceId();
  const { confirmNames, duplicateNameSheet } = useDuplicateNameCheck();
  const closeScreen = useCloseScreen();
  const mutation = useCreateSpaceMutation();

  function openSpace({ id: spaceId, member }) {
    setSetupSpaceId(spaceId);
    const params = { spaceId, screen: getFirstTab(member) };
    closeScreen({ nextAction: StackActions.replace('Space', params) });
  }

  function listSpaceFields({ name, currency, member, memberCount }) {
    const isProperty = kind === 'property';
    return [
      [isProperty ? t('spaceForm.propertyName') : t('spaceForm.groupName'), name],
      [t('spaceForm.currency'), currency],
      [t('spaceForm.ownRole'), isProperty && getRoleLabel(member, t)],
      [t('members.title'), t('space.memberCount', { count: memberCount })],
    ];
  }

  const form = useRequestForm({
    defaultValues: {
      name: '',
      ...getSpaceAppearance({ kind }),
      currency: SPACE_DEFAULTS.currency,
      timeZone: getDeviceTimeZone(),
      guestNames: [''],
      ...defaultValues,
    },
    schema: createSpaceSchema.extend({ timeZone: timeZoneNameSchema }),
    buildRequest: (values, parser) => ({
      ...values,
      ...parseFields?.(parser),
      kind,
      guestNames: parseGuestNames(values.guestNames),
    }),
    async onSubmit(request) {
      if (!(await confirmNames(request.guestNames ?? [], [displayName]))) return;
      openSpace(await mutation.mutateAsync(request));
    },
  });

  const sheets = (
    <>
      {duplicateNameSheet}
      <AlreadySavedSheet mutation={mutation} listFields={listSpaceFields} onAction={openSpace} />
      <DiscardGuard form={form} />
    </>
  );

  return { form, sheets };
}
