import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import type {Instant} from '@domain/time';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/services';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';

/** What fits in a field of half the width of a small phone. */
const MAX_LENGTH_BESIDE_ICON = 8;

interface DateTimeFieldProps extends FieldProps {
  value: Instant | null;
  timeZone: string;
  placeholder: string;
  /** What the picker opens on while `value` is null. Defaults to the next full hour. */
  suggestedValue?: Instant | null;
  onChange: (value: Instant | null) => void;
}

export function DateTimeField({
  value,
  timeZone,
  suggestedValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const {DateTimePicker, clock} = useServices();
  const {formatDateTime} = useFormatters();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);

  function openPicker() {
    const nextFullHour = dayjs(clock.getNow()).add(1, 'hour').startOf('hour');
    setPickerDate(dayjs(value ?? suggestedValue ?? nextFullHour).toDate());
  }

  function confirmDate(date: Date) {
    setPickerDate(null);
    onChange(dayjs(date).startOf('minute').toISOString());
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={value === null && fieldProps.placeholder.length <= MAX_LENGTH_BESIDE_ICON ? Clock : undefined}
        valueText={value && formatDateTime(value, timeZone)}
        onPress={openPicker}
        onClear={() => onChange(null)}
      />
      {pickerDate && (
        <DateTimePicker
          title={fieldProps.label}
          initialDate={pickerDate}
          timeZone={timeZone}
          onConfirm={confirmDate}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
