import { MAX_IMPORT_BYTES } from '@hanjip/domain/importLimits';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import {
  FILE_ERROR_CODES,
  useCreateImportMutation,
  usePreviewImportMutation,
} from '../../queries/imports';
import { playSuccessHaptic } from '../../services/feedback';
import { assignMember, createMemberMapping } from './memberMapping';

const PREVIOUS_STEPS = { people: 'file', preview: 'people' };

/** The state and actions of an import, whose `step` runs through file, people, preview and result. */
export function useImportFlow({ id: spaceId, currency }) {
  const navigation = useNavigation();
  const { documents } = useAdapters();
  const previewMutation = usePreviewImportMutation(spaceId);
  const importMutation = useCreateImportMutation(spaceId);
  const [step, setStep] = useState('file');
  const [file, setFile] = useState(null);
  const [fileError, setFileError] = useState(null);
  const [memberMapping, setMemberMapping] = useState({});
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
        onSuccess(result) {
          setMemberMapping(createMemberMapping(result.people));
          showStep('people', result);
        },
        onError: (error) => setFileError(FILE_ERROR_CODES.includes(error.code) ? error : null),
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

  function previewImport() {
    const onSuccess = (result) => showStep('preview', result);
    previewMutation.mutate({ file, memberMapping }, { onSuccess });
  }

  function confirmImport() {
    function onSuccess(result) {
      playSuccessHaptic();
      showStep('result', result);
    }
    function onError({ code, details }) {
      if (code === 'id_reused') showStep('result', details.stored);
      // The file was previewed in the previous currency.
      if (code === 'currency_changed') setStep('file');
    }
    importMutation.mutate({ file, memberMapping }, { onSuccess, onError });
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
    previewImport,
    confirmImport,
  };
}
