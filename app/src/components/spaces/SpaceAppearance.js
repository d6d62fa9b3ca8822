import { getSpaceAppearance, SPACE_COLORS, SPACE_ICONS } from '@hanjip/domain/spaceAppearance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../config/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Sheet } from '../../modals/Sheet';
import { Button, Field, Icon, IconTile, SelectField, Touchable } from '../ui';
import { useFormValue } from '../ui/form';

const ICON_NAMES = {
  home: 'home-outline',
  apartment: 'office-building-outline',
  bed: 'bed-outline',
  people: 'account-group-outline',
  flight: 'airplane',
  beach: 'beach',
  mountain: 'image-filter-hdr-outline',
  dining: 'silverware-fork-knife',
  heart: 'heart-outline',
  school: 'school-outline',
};

const TONES = {
  green: 'success',
  blue: 'info',
  purple: 'purple',
  pink: 'pink',
  orange: 'orange',
  teal: 'teal',
  amber: 'warning',
};

/** `space` needs `kind`, and may have `icon` and `color`. */
export function SpaceTile({ space, size }) {
  const { icon, color } = getSpaceAppearance(space);
  // A server that is newer than the installed app can send a value that is not listed above.
  return <IconTile icon={ICON_NAMES[icon] ?? ICON_NAMES.home} tone={TONES[color]} size={size} />;
}

function OptionGrid({ label, values, selectedValue, getLabel, renderOption, onChange }) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={getLabel(value)}
            aria-checked={value === selectedValue}
            onPress={() => onChange(value)}
            style={[styles.option, value === selectedValue && styles.selectedOption]}
          >
            {renderOption(value)}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

/** Edits the values `icon` and `color` of `form`. */
export function SpaceAppearanceField({ form, kind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const icon = useFormValue(form, 'icon');
  const color = useFormValue(form, 'color');
  const getIconLabel = (value) => t(`appearance.icons.${value}`);
  const getColorLabel = (value) => t(`appearance.colors.${value}`);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <SelectField
        label={t('appearance.title')}
        value={`${getIconLabel(icon)} · ${getColorLabel(color)}`}
        leading={<SpaceTile space={{ kind, icon, color }} size={36} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={t('appearance.title')}>
        <OptionGrid
          label={t('appearance.icon')}
          values={SPACE_ICONS}
          selectedValue={icon}
          getLabel={getIconLabel}
          renderOption={(value) => <SpaceTile space={{ kind, icon: value, color }} size={48} />}
          onChange={(value) => form.setFieldValue('icon', value)}
        />
        <OptionGrid
          label={t('appearance.color')}
          values={SPACE_COLORS}
          selectedValue={color}
          getLabel={getColorLabel}
          renderOption={(value) => (
            <View style={[styles.swatch, { backgroundColor: tones[TONES[value]].accent }]}>
              {value === color && <Icon name="check" size={20} color="onPrimary" />}
            </View>
          )}
          onChange={(value) => form.setFieldValue('color', value)}
        />
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedOption: { borderColor: colors.primaryDark },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
