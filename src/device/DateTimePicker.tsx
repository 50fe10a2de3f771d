import NativePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {getLanguageTag} from '@domain/locale';
import {useLocale} from '@/shared/i18n/useLocale';
import type {DateTimePickerProps} from '@/shared/services/dateTimePicker';
import {useTheme} from '@/shared/theme/theme';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';

function IosPicker({title, initialDate, timeZone, onConfirm, onCancel}: DateTimePickerProps) {
  const {t} = useTranslation();
  const locale = useLocale();
  const {isDark} = useTheme();
  const [date, setDate] = useState(initialDate);

  return (
    <Sheet title={title} onClose={onCancel}>
      <NativePicker
        mode="datetime"
        display="inline"
        value={date}
        timeZoneName={timeZone}
        locale={getLanguageTag(locale)}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

/** Android has no combined picker, so a time dialog follows the date dialog. */
function AndroidPicker({initialDate, timeZone, onConfirm, onCancel}: DateTimePickerProps) {
  const [day, setDay] = useState<Date | null>(null);
  const dialogProps = {timeZoneName: timeZone, onDismiss: onCancel};

  return day === null ? (
    <NativePicker
      key="date"
      {...dialogProps}
      mode="date"
      value={initialDate}
      onValueChange={(_event, date) => setDay(date)}
    />
  ) : (
    <NativePicker
      key="time"
      {...dialogProps}
      mode="time"
      is24Hour
      value={day}
      onValueChange={(_event, date) => onConfirm(date)}
    />
  );
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
