import {useTranslation} from 'react-i18next';
import {HAZARD_CLASSES, type HazardClass} from '@domain/hazmat';
import {Field} from '@/shared/forms/Field';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {useHazmatText} from '../../model/useHazmatText';
import {HazardDiamond} from '../HazardDiamond';
import type {InputBinding} from './OrderField';

export function HazardClassField({value, onChange, ...fieldProps}: InputBinding<HazardClass | null>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {describeHazardClass} = useHazmatText();

  return (
    <Field
      {...fieldProps}
      label={t('orderForm.hazardClass')}
      hint={value ? describeHazardClass(value) : undefined}>
      <Row grow wrap gap={0} role="radiogroup" aria-label={t('orderForm.hazardClass')} style={styles.grid}>
        {HAZARD_CLASSES.map(hazardClass => {
          const isSelected = hazardClass === value;
          return (
            <Touchable
              key={hazardClass}
              role="radio"
              aria-checked={isSelected}
              aria-label={describeHazardClass(hazardClass)}
              onPress={() => onChange(hazardClass)}
              style={[styles.cell, isSelected && styles.selectedCell]}>
              <HazardDiamond hazardClass={hazardClass} size={48} />
              <Text variant="caption" weight="bold" color={isSelected ? 'brandText' : 'textSecondary'}>
                {hazardClass}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {marginHorizontal: -8, paddingVertical: 6},
  cell: {
    alignItems: 'center',
    width: '20%',
    paddingVertical: 4,
    borderWidth: 2,
    borderRadius: RADII.input,
    borderColor: 'transparent',
  },
  selectedCell: {borderColor: colors.brandText, backgroundColor: colors.brandBackground},
}));
