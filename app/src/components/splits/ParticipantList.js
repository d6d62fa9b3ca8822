import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSpace } from '../../hooks/useCurrentSpace';
import { Button } from '../ui';
import { RowCaption, RowResultsProvider, RowShare, useRowResult } from './RowResults';
import { setRowsIncluded, setRowText } from './splitDraft';
import { AmountInput, PercentInput, WeightStepper } from './splitInputs';
import { SplitRow } from './SplitRow';

/** With fewer rows than this, ticking each one is quicker than "Select everyone". */
const SELECT_ALL_MIN_ROW_COUNT = 7;

const INPUTS_BY_FIELD = {
  basisPoints: memo(PercentInput),
  shareMinor: memo(AmountInput),
};

/** An input whose placeholder is the value that the row gets while nothing is typed in it. */
function AutomaticInput({ memberId, inputField, ...inputProps }) {
  const { placeholder } = useRowResult(memberId);
  const Input = INPUTS_BY_FIELD[inputField];
  return <Input {...inputProps} placeholder={placeholder} />;
}

/** Its props are primitive or stable, so that a keystroke renders only the row that is typed in. */
const ParticipantRow = memo(function ParticipantRow({
  splitMode,
  inputField,
  text,
  weight,
  maxWeight,
  onChangeText,
  ...rowProps
}) {
  const { t } = useTranslation();
  const { getMemberLabel } = useCurrentSpace();
  const { memberId, isIncluded, currency } = rowProps;

  function renderInput() {
    const inputProps = {
      label: t(`split.inputLabels.${splitMode}`, { name: getMemberLabel(memberId) }),
      text,
      onChangeText: (nextText) => onChangeText(memberId, nextText),
    };
    if (inputField === 'weight') {
      return <WeightStepper {...inputProps} weight={weight} maxWeight={maxWeight} />;
    }
    return (
      isIncluded && (
        <AutomaticInput
          {...inputProps}
          memberId={memberId}
          inputField={inputField}
          currency={currency}
        />
      )
    );
  }

  return (
    <SplitRow {...rowProps} caption={<RowCaption memberId={memberId} />}>
      {inputField ? renderInput() : <RowShare memberId={memberId} />}
    </SplitRow>
  );
});

/** The members of a split, each with their input and their share. Landlords come last. */
export function ParticipantList({ preview, isForEveryone, updateDraft }) {
  const { t } = useTranslation();
  const { getMember } = useCurrentSpace();
  const { draft, mode, currency, rows } = preview;
  const { participantField } = mode;
  const hasSteppers = participantField === 'weight';
  const hasCheckboxes = !hasSteppers && !isForEveryone;
  const isEveryoneIncluded = rows.every(({ isIncluded }) => isIncluded);
  const isLandlordRow = (row) => getMember(row.memberId).role === 'landlord';

  const setIncluded = useCallback(
    (memberIds, isIncluded) =>
      updateDraft((current) => setRowsIncluded(current, memberIds, isIncluded)),
    [updateDraft],
  );
  const setText = useCallback(
    (memberId, text) => updateDraft((current) => setRowText(current, memberId, text)),
    [updateDraft],
  );

  function renderRow(row) {
    return (
      <ParticipantRow
        key={row.memberId}
        memberId={row.memberId}
        isIncluded={row.isIncluded}
        errorCode={row.errorCode}
        currency={currency}
        splitMode={draft.splitMode}
        inputField={participantField}
        text={row.text}
        weight={hasSteppers ? row.value : undefined}
        maxWeight={mode.maxWeight}
        onToggle={hasCheckboxes ? setIncluded : undefined}
        onChangeText={setText}
      />
    );
  }

  return (
    <View>
      {hasCheckboxes && rows.length >= SELECT_ALL_MIN_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          label={isEveryoneIncluded ? t('split.selectNone') : t('split.selectAll')}
          onPress={() =>
            setIncluded(
              rows.map((row) => row.memberId),
              !isEveryoneIncluded,
            )
          }
        />
      )}
      <RowResultsProvider preview={preview}>
        {[...rows.filter((row) => !isLandlordRow(row)), ...rows.filter(isLandlordRow)].map(
          renderRow,
        )}
      </RowResultsProvider>
    </View>
  );
}
