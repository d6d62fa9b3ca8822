import { normalizeSplit } from '@hanjip/domain/splits';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { ConfirmSheet } from '../../modals/ConfirmSheet';
import {
  useRemoveDefaultSplitMutation,
  useSaveDefaultSplitMutation,
  useUsualSplitQuery,
} from '../../queries/expenseSuggestions';
import { Banner, Button } from '../ui';
import { evaluateSplit } from './evaluateSplit';
import { createSplitDraft, setRowsIncluded } from './splitDraft';
import { useSplitContext } from './useSplitPreview';

const BUTTON_PROPS = { variant: 'text', size: 'small' };

/** Ignores the order of the participants, which a merge can change. */
export function isSameSplit(first, second) {
  const memberIds = first.participants.map(({ memberId }) => memberId);
  const serializeSplit = (split) => JSON.stringify(normalizeSplit(split, memberIds));
  return serializeSplit(first) === serializeSplit(second);
}

/** Applies the last percentage split of the space, if it has one. */
function UsualSplitButton({ onApply }) {
  const { t } = useTranslation();
  const { space, activeMembers } = useCurrentSpace();
  const participants = useUsualSplitQuery(space.id).data?.participants ?? [];
  const isApplicable = participants.every(({ memberId }) =>
    activeMembers.some((member) => member.id === memberId),
  );
  if (participants.length === 0 || !isApplicable) return null;

  return (
    <Button
      {...BUTTON_PROPS}
      icon="history"
      label={t('split.usual')}
      onPress={() => onApply({ splitMode: 'percent', participants })}
    />
  );
}

/**
 * Uses, reviews, saves and removes the space's default split.
 *
 * @param isDefault The form's split equals the default split.
 * @param canSave The form's split is valid and of a mode that can be a default.
 */
export const DefaultSplitActions = memo(function DefaultSplitActions({
  form,
  isDefault,
  canSave,
  updateDraft,
}) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const context = useSplitContext();
  const saveMutation = useSaveDefaultSplitMutation(space.id);
  const removeMutation = useRemoveDefaultSplitMutation(space.id);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { defaultSplit } = context;
  const isOutdated = Boolean(defaultSplit?.isOutdated);

  /** Keeps the typed period and items, which other modes use. */
  function applySplit(split) {
    const draft = setRowsIncluded(createSplitDraft(split, context), split.newMemberIds ?? [], true);
    updateDraft(({ period, items }) => ({ ...draft, period, items }));
  }

  function saveSplit() {
    const { splitMode, participants } = evaluateSplit(form.state.values, context).input;
    saveMutation.mutate({ splitMode, participants });
  }

  // The form keeps the split that it shows, also once that is no longer the default.
  function removeSplit() {
    updateDraft((draft) => draft);
    removeMutation.mutate(undefined, { onSuccess: () => setIsConfirmingRemoval(false) });
  }

  return (
    <>
      {isOutdated && (
        <Banner
          tone="warning"
          icon="account-sync-outline"
          message={t('split.defaultOutdated')}
          actionLabel={t('split.reviewDefault')}
          onAction={() => applySplit(defaultSplit)}
        />
      )}
      {!defaultSplit && <UsualSplitButton onApply={applySplit} />}
      {defaultSplit && !isOutdated && !isDefault && (
        <Button
          {...BUTTON_PROPS}
          icon="bookmark-outline"
          label={t('split.useDefault')}
          onPress={() => applySplit(defaultSplit)}
        />
      )}
      {canSave && (isOutdated || !isDefault) && (
        <Button
          {...BUTTON_PROPS}
          icon="bookmark-plus-outline"
          label={t('split.saveDefault')}
          isBusy={saveMutation.isPending}
          onPress={saveSplit}
        />
      )}
      {(isDefault || isOutdated) && (
        <Button
          {...BUTTON_PROPS}
          icon="bookmark-remove-outline"
          label={t('split.removeDefault')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        icon="bookmark-remove-outline"
        title={t('split.removeDefaultTitle')}
        message={t('split.removeDefaultMessage')}
        confirmLabel={t('common.remove')}
        isBusy={removeMutation.isPending}
        onConfirm={removeSplit}
      />
    </>
  );
});
