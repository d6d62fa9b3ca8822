import { getYear } from '@hanjip/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useSpaceDate } from '../../hooks/useSpaceDate';
import { PickerSheet } from '../../modals/PickerSheet';
import { useShareExportMutation } from '../../queries/exports';
import { Button, SelectField } from '../ui';
import { ExportCard } from './ExportCard';

const OFFERED_YEAR_COUNT = 7;

export function RentLedgerExport({ space }) {
  const { t } = useTranslation();
  const { formatYear } = useFormatters();
  const mutation = useShareExportMutation(space, 'rent-ledger');
  const currentYear = getYear(useSpaceDate(space));
  const [year, setYear] = useState(currentYear);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, index) => currentYear - index);

  return (
    <ExportCard
      icon="home-city-outline"
      tone="purple"
      title={t('export.rent.title')}
      description={t('export.rent.description')}
    >
      <SelectField
        label={t('export.rent.year')}
        isLabelHidden
        icon="calendar-outline"
        value={formatYear(year)}
        onPress={() => setIsPickerOpen(true)}
      />
      <Button
        label={t('export.rent.share')}
        icon="share-variant-outline"
        variant="secondary"
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate({ year })}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('export.rent.year')}
        options={years.map((value) => ({ value, label: formatYear(value) }))}
        value={year}
        onSelect={setYear}
      />
    </ExportCard>
  );
}
