import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatInstant} from '@domain/time';
import {getEpochMs, getLocalDateTime, getUtcOffsetMs} from '@domain/timeZone';
import type {DateTimePickerProps} from '@/shared/services/dateTimePicker';
import {useTheme} from '@/shared/theme/theme';
import {FONTS, RADII} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';

function formatLocalText(date: Date, timeZone: string): string {
  return formatInstant(date.getTime() + getUtcOffsetMs(date.getTime(), timeZone)).slice(
    0,
    'YYYY-MM-DDThh:mm'.length,
  );
}

function parseLocalText(text: string, timeZone: string): Date {
  return new Date(getEpochMs(getLocalDateTime(Date.parse(`${text}Z`), 'UTC'), timeZone));
}

export function DateTimePicker({title, initialDate, timeZone, onConfirm, onCancel}: DateTimePickerProps) {
  const {t} = useTranslation();
  const {colors, isDark} = useTheme();
  const [text, setText] = useState(formatLocalText(initialDate, timeZone));

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label={title}
        defaultValue={text}
        onChange={event => setText(event.target.value)}
        style={{
          padding: 14,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: RADII.input,
          background: 'none',
          colorScheme: isDark ? 'dark' : 'light',
          font: `18px ${FONTS.regular}`,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={text === ''}
        onPress={() => onConfirm(parseLocalText(text, timeZone))}
      />
    </Sheet>
  );
}
