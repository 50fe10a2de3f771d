import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Place} from '@domain/place';
import type {FieldProps} from '@/shared/forms/Field';
import {PickerField} from '@/shared/forms/PickerField';
import {Button} from '@/shared/ui/Button';
import {AddressSearch} from './AddressSearch';
import {GatePicker} from './GatePicker';

interface AddressFieldProps extends FieldProps {
  value: Place | null;
  /** Address text that is not geocoded yet. While `value` is null, it is shown and starts the search. */
  unresolvedText?: string;
  onChange: (place: Place) => void;
}

export function AddressField({value, unresolvedText, onChange, style, ...fieldProps}: AddressFieldProps) {
  const {t} = useTranslation();
  const [openModal, setOpenModal] = useState<'search' | 'gate' | null>(null);
  const closeModal = () => setOpenModal(null);

  function selectPlace({address, lat, lon, timeZone}: Place) {
    closeModal();
    onChange({address, lat, lon, timeZone});
  }

  return (
    <View style={style}>
      <PickerField
        icon={MapPin}
        {...fieldProps}
        valueText={value?.address || unresolvedText || null}
        placeholder={t('place.field.placeholder')}
        onPress={() => setOpenModal('search')}
      />
      {value && (
        <Button
          isCompact
          variant="link"
          icon={MapPinned}
          label={t('place.pin.gateTitle')}
          style={styles.gateButton}
          onPress={() => setOpenModal('gate')}
        />
      )}
      {openModal === 'search' && (
        <AddressSearch
          title={fieldProps.label}
          initialText={value ? '' : unresolvedText}
          onSelect={selectPlace}
          onClose={closeModal}
        />
      )}
      {openModal === 'gate' && value && (
        <GatePicker place={value} onSelect={selectPlace} onClose={closeModal} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({gateButton: {alignSelf: 'flex-start'}});
