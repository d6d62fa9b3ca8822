import { countPeriodDays } from '@hanjip/domain/residence';
import { getSplitMode, SPLIT_MODES } from '@hanjip/domain/splits';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { DatePickerSheet } from '../../modals/DatePickerSheet';
import { PickerSheet } from '../../modals/PickerSheet';
import { IconTile, SegmentedControl, SelectField, Text } from '../ui';
import { useFormValue } from '../ui/form';
import { DefaultSplitActions, isSameSplit } from './DefaultSplitActions';
import { addItem, ItemList } from './ItemList';
import { ParticipantList } from './ParticipantList';
import { createMonthPeriod } from './splitDraft';
import { useDraftUpdater, useSplitContext, useSplitPreview } from './useSplitPreview';

const MORE_TAB = 'more';

/** The modes that are behind More, with their icons. */
const MORE_MODE_APPEARANCES = {
  shares: { icon: 'chart-pie', tone: 'purple' },
  days: { icon: 'calendar-range', tone: 'warning' },
  items: { icon: 'receipt-text-outline', tone: 'info' },
};

const SplitModeTabs = memo(function SplitModeTabs({ splitMode, splitModes, updateDraft }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const moreModes = splitModes.filter((mode) => mode in MORE_MODE_APPEARANCES);
  const isMoreSelected = moreModes.includes(splitMode);
  const toOption = (mode) => ({ value: mode, label: t(`split.modes.${mode}`) });
  const moreOption = {
    value: MORE_TAB,
    label: isMoreSelected ? toOption(splitMode).label : t('split.more'),
    trailingIcon: 'chevron-down',
  };

  function selectMode(mode) {
    updateDraft((draft) => {
      const needsItem = getSplitMode(mode).hasItems && draft.items.length === 0;
      return { ...(needsItem ? addItem(draft) : draft), splitMode: mode };
    });
  }

  return (
    <>
      <SegmentedControl
        label={t('split.label')}
        isSizedByLabels
        options={[
          ...splitModes.filter((mode) => !moreModes.includes(mode)).map(toOption),
          ...(moreModes.length > 0 ? [moreOption] : []),
        ]}
        value={isMoreSelected ? MORE_TAB : splitMode}
        onChange={(tab) => (tab === MORE_TAB ? setIsSheetOpen(true) : selectMode(tab))}
      />
      <PickerSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('split.label')}
        options={moreModes.map((mode) => ({
          ...toOption(mode),
          description: t(`split.modeDescriptions.${mode}`),
          leading: <IconTile {...MORE_MODE_APPEARANCES[mode]} />,
        }))}
        value={splitMode}
        onSelect={selectMode}
      />
    </>
  );
});

/** Asks for the first day and then for the last, which starts one month after it. */
const PeriodField = memo(function PeriodField({ period, updateDraft }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [openField, setOpenField] = useState(null);
  const { periodStartDate, periodEndDate } = period;
  const setPeriod = (nextPeriod) => updateDraft((draft) => ({ ...draft, period: nextPeriod }));

  function selectStartDate(date) {
    if (date !== periodStartDate) setPeriod(createMonthPeriod(date));
    setOpenField('periodEndDate');
  }

  return (
    <>
      <SelectField
        label={t('split.period')}
        isLabelHidden
        icon="calendar-range"
        value={`${formatDate(periodStartDate)} – ${formatDate(periodEndDate)}`}
        hasChevron={false}
        trailing={
          <Text variant="caption" color="textSecondary">
            {t('split.dayCount', { count: countPeriodDays(period) })}
          </Text>
        }
        onPress={() => setOpenField('periodStartDate')}
      />
      <DatePickerSheet
        isOpen={openField === 'periodStartDate'}
        onClose={() => setOpenField(null)}
        title={t('split.firstDay')}
        value={periodStartDate}
        onSelect={selectStartDate}
      />
      <DatePickerSheet
        isOpen={openField === 'periodEndDate'}
        onClose={() => setOpenField(null)}
        title={t('split.lastDay')}
        value={periodEndDate}
        minDate={periodStartDate}
        onSelect={(date) => setPeriod({ periodStartDate, periodEndDate: date })}
      />
    </>
  );
});

/** Edits the draft in the `split` field of `form`; see splitDraft.js. */
export function SplitEditor({ form, splitModes = SPLIT_MODES }) {
  const preview = useSplitPreview(form);
  const updateDraft = useDraftUpdater(form);
  const isForEveryone = useFormValue(form, 'isForEveryone');
  const { defaultSplit } = useSplitContext();
  const { draft, mode, input, issue } = preview;

  return (
    <View style={styles.editor}>
      <SplitModeTabs
        splitMode={draft.splitMode}
        splitModes={splitModes}
        updateDraft={updateDraft}
      />
      {mode.hasPeriod && <PeriodField period={draft.period} updateDraft={updateDraft} />}
      {mode.hasItems && <ItemList preview={preview} updateDraft={updateDraft} />}
      <ParticipantList preview={preview} isForEveryone={isForEveryone} updateDraft={updateDraft} />
      {!isForEveryone && !mode.hasPeriod && !mode.hasItems && (
        <DefaultSplitActions
          form={form}
          isDefault={Boolean(defaultSplit) && isSameSplit(input, defaultSplit)}
          canSave={mode.canBeDefault && !issue}
          updateDraft={updateDraft}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
});
