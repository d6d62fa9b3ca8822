import { parseRateInput } from '@hanjip/domain/exchangeRates';
import { MAX_IMPORT_BYTES } from '@hanjip/domain/importLimits';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import {
  FILE_ERROR_CODES,
  useCreateImportMutation,
  usePreviewImportMutation,
} from '../../queries/imports';
import { playSuccessHaptic, showError } from '../../services/feedback';

const PREVIOUS_STEPS = { people: 'file', preview: 'people' };

// A memberMapping maps each name in an imported file to a member id, or to null for a new guest.

/** Preselects the server's match for each person, or else its suggestion. */
function createMemberMapping(people) {
  return Object.fromEntries(
    people.map(({ name, memberId, suggestedMemberId }) => [name, memberId ?? suggestedMemberId]),
  );
}

export function findMappedName(memberMapping, memberId) {
  return Object.keys(memberMapping).find((name) => memberMapping[name] === memberId);
}

/** A member has at most one name, so a name that had `memberId` becomes a new guest. */
function assignMember(memberMapping, name, memberId) {
  const previousName = memberId && findMappedName(memberMapping, memberId);
  return { ...memberMapping, ...(previousName && { [previousName]: null }), [name]: memberId };
}

/** Returns the `exchangeRates` and the `errorCodes` of the typed rates, by currency. A rate may be blank. */
function parseRates(rateTexts) {
  const exchangeRates = {};
  const errorCodes = {};
  for (const [currency, text] of Object.entries(rateTexts)) {
    const { rate, errorCode } = parseRateInput(text);
    if (rate) exchangeRates[currency] = rate;
    else if (errorCode !== 'rate_required') errorCodes[currency] = errorCode;
  }
  return { exchangeRates, errorCodes };
}

/** The state and actions of an import, whose `step` runs through file, people, preview and result. */
export function useImportFlow() {
  const { id: spaceId, currency } = useCurrentSpace().space;
  const navigation = useNavigation();
  const { documents } = useAdapters();
  const previewMutation = usePreviewImportMutation(spaceId);
  const importMutation = useCreateImportMutation(spaceId);
  const [step, setStep] = useState('file');
  const [file, setFile] = useState(null);
  const [fileError, setFileError] = useState(null);
  const [memberMapping, setMemberMapping] = useState({});
  const [rateTexts, setRateTexts] = useState({});
  const [rateErrorCodes, setRateErrorCodes] = useState({});
  // { replacedImportId }, { keepsEarlierImports } or neither. It changes only together with `summary`.
  const [choice, setChoice] = useState({});
  const [summary, setSummary] = useState(null);

  // The back button and gesture return one step. A confirmed import completes without the screen.
  usePreventRemove(step in PREVIOUS_STEPS && !importMutation.isPending, ({ data: { action } }) => {
    if (!['GO_BACK', 'POP'].includes(action.type)) return navigation.dispatch(action);
    previewMutation.reset();
    return setStep(PREVIOUS_STEPS[step]);
  });

  function showStep(nextStep, nextSummary) {
    setSummary(nextSummary);
    setStep(nextStep);
  }

  function showPeople(preview) {
    setMemberMapping(createMemberMapping(preview.people));
    setRateTexts({});
    setRateErrorCodes({});
    showStep('people', preview);
  }

  function readFile(pickedFile) {
    setFile(pickedFile);
    if (pickedFile.sizeBytes > MAX_IMPORT_BYTES) {
      setFileError({ code: 'file_too_large' });
      return;
    }
    setFileError(null);
    previewMutation.mutate(
      { file: pickedFile },
      {
        onSuccess: showPeople,
        onError(error) {
          // Matching people to members can still bring the file within the limit.
          if (error.code === 'member_limit_reached') showPeople(error.details.preview);
          else if (FILE_ERROR_CODES.includes(error.code)) setFileError(error);
        },
      },
    );
  }

  async function chooseFile() {
    try {
      const pickedFile = await documents.pickCsvFile();
      // The id belongs to the file, so a retry repeats one import and another file is a new one.
      if (pickedFile) readFile({ ...pickedFile, importId: randomUUID(), currency });
    } catch {
      setFileError({ code: 'document_picker_failed' });
    }
  }

  function changeRate(rateCurrency, text) {
    setRateTexts({ ...rateTexts, [rateCurrency]: text });
    setRateErrorCodes({ ...rateErrorCodes, [rateCurrency]: undefined });
  }

  function previewImport(nextChoice = {}) {
    const { exchangeRates, errorCodes } = parseRates(rateTexts);
    setRateErrorCodes(errorCodes);
    if (Object.keys(errorCodes).length > 0) return;

    function onSuccess(result) {
      setChoice(nextChoice);
      showStep('preview', result);
    }
    function onError(error) {
      if (error.code === 'member_limit_reached') showError(error);
    }
    previewMutation.mutate(
      { file, memberMapping, exchangeRates, choice: nextChoice },
      { onSuccess, onError },
    );
  }

  function confirmImport() {
    function onSuccess(result) {
      playSuccessHaptic();
      showStep('result', result);
    }
    function onError({ code, details }) {
      if (code === 'id_reused') showStep('result', details.stored);
      // Another phone has imported since the preview.
      if (code === 'import_choice_required') previewImport();
      if (['currency_changed', 'resource_deleted'].includes(code)) setStep('file');
    }
    const { exchangeRates } = parseRates(rateTexts);
    importMutation.mutate({ file, memberMapping, exchangeRates, choice }, { onSuccess, onError });
  }

  return {
    step,
    file,
    fileError,
    memberMapping,
    summary,
    previewMutation,
    importMutation,
    chooseFile,
    matchPerson: (name, memberId) => setMemberMapping(assignMember(memberMapping, name, memberId)),
    rateTexts,
    rateErrorCodes,
    changeRate,
    choice,
    previewImport,
    confirmImport,
  };
}
