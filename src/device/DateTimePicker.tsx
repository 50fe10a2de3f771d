import NativePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {getLanguageTag} from '@domain/locale';
import {useLocale} from '@/shared/i18n/useLocale';
import type {DateTimePickerProps} from '@/shared/services/dateTimePicker';
import {useTheme} from '@/shared/theme/theme';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';

type DialogMode = 'date' | 'time';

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

/**
 * Android has no combined picker, so a time dialog follows the date dialog. The library's component would
 * reset the dialog's selection on each render, so this uses its imperative API.
 */
function AndroidPicker({initialDate, timeZone, onConfirm, onCancel}: DateTimePickerProps) {
  const confirmDate = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    let openMode: DialogMode = 'date';

    function openDialog(mode: DialogMode, value: Date, onSelect: (date: Date) => void): void {
      openMode = mode;
      DateTimePickerAndroid.open({
        mode,
        value,
        is24Hour: true,
        timeZoneName: timeZone,
        onValueChange: (_event, date) => onSelect(date),
        onDismiss: () => cancelSelection(),
      });
    }

    openDialog('date', initialDate, day => openDialog('time', day, date => confirmDate(date)));
    return () => void DateTimePickerAndroid.dismiss(openMode);
  }, [initialDate, timeZone]);

  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
