import { isSameName } from '@hanjip/domain/memberNames';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberAvatar } from '../components/members/MemberAvatar';
import {
  getRoleLabel,
  listMergeSources,
  listMergeTargets,
} from '../components/members/memberRoles';
import {
  KeptTermsField,
  MergedBalance,
  MergeEffects,
  VoidedChargesNotice,
} from '../components/members/MergePreview';
import {
  Banner,
  Button,
  EmptyState,
  FormScreen,
  QueryState,
  SelectField,
  Text,
} from '../components/ui';
import { FormLoader, useCloseScreen } from '../components/ui/form';
import { ListSkeleton } from '../components/ui/skeletons';
import { useCurrentSpace } from '../hooks/useCurrentSpace';
import { ConfirmSheet } from '../modals/ConfirmSheet';
import { PickerSheet } from '../modals/PickerSheet';
import { useMembersQuery, useMergeMembersMutation, useMergePreviewQuery } from '../queries/members';
import { showSuccess } from '../services/feedback';

/** Completes the pair only with a member of the same name, because a merge cannot be undone. */
function getInitialSelection(members, { sourceMemberId, targetMemberId }) {
  const source = members.find(({ id }) => id === sourceMemberId);
  const target = members.find(({ id }) => id === targetMemberId);
  const findSameName = (member, listCandidates) =>
    member && listCandidates(members, member).find(({ name }) => isSameName(name, member.name));
  return {
    sourceMemberId: sourceMemberId ?? findSameName(target, listMergeSources)?.id,
    targetMemberId: targetMemberId ?? findSameName(source, listMergeTargets)?.id,
  };
}

/** Someone who has just joined with the general code has no rent, so there is nothing to choose. */
function hasTwoSetsOfTerms({ sourceTerms, targetTerms, requiresTermsChoice }) {
  return Boolean(sourceTerms) && (requiresTermsChoice || targetTerms.monthlyRentMinor !== null);
}

function MemberField({ label, member, candidates, onSelect }) {
  const { t } = useTranslation();
  const { getMemberName } = useCurrentSpace();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={member && getMemberName(member.id)}
        placeholder={t('merge.choose')}
        leading={<MemberAvatar member={member} size={28} />}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={label}
        options={candidates.map((candidate) => ({
          value: candidate.id,
          label: getMemberName(candidate.id),
          description: getRoleLabel(candidate, t),
          leading: <MemberAvatar member={candidate} />,
        }))}
        value={member?.id}
        onSelect={onSelect}
      />
    </>
  );
}

function UnavailableMerge({ message }) {
  const { t } = useTranslation();
  const { space } = useCurrentSpace();
  const navigation = useNavigation();
  return (
    <FormScreen title={t('merge.title')} subtitle={space.name}>
      <EmptyState
        illustration="search"
        title={t('merge.emptyTitle')}
        message={message}
        actionLabel={t('merge.openMembers')}
        onAction={() => navigation.popTo('Members', { spaceId: space.id })}
      />
    </FormScreen>
  );
}

/** `isClaim` means that the target joined with the source's invite, which awaits confirmation. */
function MergeForm({ source, target, isClaim, onSelect }) {
  const { t } = useTranslation();
  const { space, activeMembers, getMemberName } = useCurrentSpace();
  const closeScreen = useCloseScreen();
  const [chosenTerms, setChosenTerms] = useState(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const merge = { sourceMemberId: source?.id, targetMemberId: target?.id };
  const names = { source: getMemberName(source?.id), target: getMemberName(target?.id) };
  const previewQuery = useMergePreviewQuery(space.id, merge);
  const mutation = useMergeMembersMutation(space.id, {
    onSuccess({ name }) {
      showSuccess(t('merge.merged', { name }));
      closeScreen({ nextAction: StackActions.popTo('Members', { spaceId: space.id }) });
    },
    onError() {
      setIsConfirming(false);
      previewQuery.refetch();
    },
  });

  const { rent, removedSettlementCount } = previewQuery.data ?? {};
  const keptTerms = chosenTerms ?? (rent?.requiresTermsChoice ? null : rent?.defaultKeptTerms);
  const lacksTermsChoice = keptTerms === null;

  function selectMember(change) {
    setChosenTerms(null);
    setHasSubmitted(false);
    onSelect(change);
  }

  function requestConfirmation() {
    setHasSubmitted(true);
    setIsConfirming(!lacksTermsChoice);
  }

  function renderPreview(preview) {
    return (
      <>
        {rent && hasTwoSetsOfTerms(rent) && (
          <KeptTermsField
            rent={rent}
            names={names}
            value={keptTerms}
            onChange={setChosenTerms}
            error={hasSubmitted && lacksTermsChoice && t('errors.merge_terms_required')}
          />
        )}
        <MergedBalance preview={preview} names={names} />
        <MergeEffects preview={preview} names={names} />
      </>
    );
  }

  return (
    <FormScreen
      title={t('merge.title')}
      subtitle={space.name}
      footer={
        <Button
          label={t('merge.submit')}
          isDisabled={!previewQuery.data}
          onPress={requestConfirmation}
        />
      }
    >
      {isClaim ? (
        <Banner icon="account-question-outline" message={t('merge.claimMessage', names)} />
      ) : (
        <Text color="textSecondary">{t('merge.intro')}</Text>
      )}
      <MemberField
        label={t('merge.source')}
        member={source}
        candidates={listMergeSources(activeMembers, target)}
        onSelect={(sourceMemberId) => selectMember({ sourceMemberId })}
      />
      <MemberField
        label={t('merge.target')}
        member={target}
        candidates={listMergeTargets(activeMembers, source)}
        onSelect={(targetMemberId) => selectMember({ targetMemberId })}
      />
      {source && target && (
        <QueryState query={previewQuery} skeleton={<ListSkeleton rowCount={3} />}>
          {renderPreview}
        </QueryState>
      )}
      <Button label={t('merge.different')} variant="text" onPress={() => closeScreen()} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="call-merge"
        title={t('merge.confirmTitle', names)}
        message={t('merge.confirmMessage', names)}
        confirmLabel={t('merge.confirm')}
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate({ ...merge, keptTerms })}
      >
        {rent && <VoidedChargesNotice rent={rent} keptTerms={keptTerms} />}
        {removedSettlementCount > 0 && (
          <Banner
            tone="warning"
            icon="cash-remove"
            message={t('merge.settlements', { count: removedSettlementCount })}
          />
        )}
      </ConfirmSheet>
    </FormScreen>
  );
}

/** Takes `sourceMemberId` (no account), `targetMemberId` (has joined), or both for a claim. */
export function MergeMembersScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { space, activeMembers, ownMember } = useCurrentSpace();
  const membersQuery = useMembersQuery(space.id);
  const [selection, setSelection] = useState(() => getInitialSelection(activeMembers, params));
  const { sourceMemberId, targetMemberId } = selection;
  const source = activeMembers.find(({ id }) => id === sourceMemberId);
  const target = activeMembers.find(({ id }) => id === targetMemberId);
  const sources = listMergeSources(activeMembers, target);
  const hasValidSource = sourceMemberId ? sources.includes(source) : sources.length > 0;
  const canMerge = hasValidSource && Boolean(target || !targetMemberId);

  if (!ownMember.isManager) return <UnavailableMerge message={t('merge.managerOnly')} />;
  // The cached members can predate the join that a notification announces.
  if (!canMerge && membersQuery.fetchStatus !== 'idle') {
    return <FormLoader title={t('merge.title')} query={{ ...membersQuery, data: undefined }} />;
  }
  if (!canMerge) return <UnavailableMerge message={t('merge.emptyMessage')} />;
  return (
    <MergeForm
      source={source}
      target={target}
      isClaim={
        Boolean(source && target) &&
        sourceMemberId === params.sourceMemberId &&
        targetMemberId === params.targetMemberId
      }
      onSelect={(change) => setSelection({ ...selection, ...change })}
    />
  );
}
