import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {useStopText} from '@/entities/stop/model/useStopText';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/services';
import {PickerButton} from '@/shared/ui/PickerButton';
import type {RouteDraft} from '../model/useRouteDraft';

export function StartTimePicker({draft}: {draft: RouteDraft}) {
  const {t} = useTranslation();
  const {DateTimePicker, system} = useServices();
  const {formatStopTime} = useStopText();
  const picker = useDisclosure();
  const {startAt} = draft.fields;
  const timeZone = draft.start?.timeZone ?? system.getTimeZone();

  function confirmDate(date: Date) {
    picker.close();
    draft.updateFields({startAt: dayjs(date).startOf('minute').toISOString()});
  }

  return (
    <>
      <PickerButton
        label={t('planner.startTime')}
        icon={Clock}
        valueText={formatStopTime(startAt, timeZone)}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <DateTimePicker
          title={t('planner.startTime')}
          initialDate={new Date(startAt)}
          timeZone={timeZone}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
