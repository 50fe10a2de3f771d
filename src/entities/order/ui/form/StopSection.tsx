import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import Timer from 'lucide-react-native/icons/timer';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {OrderStopKind, Stop} from '@domain/stop';
import {formatInstant, HOUR_MS} from '@domain/time';
import {getUtcOffsetMs} from '@domain/timeZone';
import {AddressField} from '@/entities/place/ui/AddressField';
import {useStopText} from '@/entities/stop/model/useStopText';
import {DateTimeField} from '@/shared/forms/DateTimeField';
import {FieldRow} from '@/shared/forms/FieldRow';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useNow} from '@/shared/lib/useNow';
import {useServices} from '@/shared/services/services';
import {Banner} from '@/shared/ui/Banner';
import {ListRow} from '@/shared/ui/ListRow';
import {WINDOW_BOUNDS} from '../../model/orderForm';
import {useOrderFormContext} from '../../model/useOrderForm';
import {OrderStopCard} from '../OrderStopCard';
import {OrderField, OrderTextField} from './OrderField';

const SUGGESTED_WINDOW_MS = 2 * HOUR_MS;

/** Renders nothing when `timeZone` has the UTC offset of the device. */
function TimeZoneNotice({timeZone}: {timeZone: string}) {
  const {t} = useTranslation();
  const {system} = useServices();
  const {formatTime} = useFormatters();
  const nowMs = useNow().getTime();
  if (getUtcOffsetMs(nowMs, timeZone) === getUtcOffsetMs(nowMs, system.getTimeZone())) return null;
  return (
    <Banner
      tone="brand"
      icon={Globe}
      message={t('orderForm.localTime', {time: formatTime(nowMs, timeZone)})}
    />
  );
}

function WindowFields({kind}: {kind: OrderStopKind}) {
  const {t} = useTranslation();
  const {control, suggestedWindowStart} = useOrderFormContext();
  const [timeZone, windowStart, pickupStart, pickupEnd] = useWatch({
    control,
    name: [`${kind}.timeZone`, `${kind}.windowStart`, 'pickup.windowStart', 'pickup.windowEnd'],
  });
  const pickupTime = kind === 'delivery' ? (pickupEnd ?? pickupStart) : null;
  const suggestedStart = windowStart ?? pickupTime ?? suggestedWindowStart;
  const suggestedValues = {
    windowStart: suggestedStart,
    windowEnd: suggestedStart && formatInstant(Date.parse(suggestedStart) + SUGGESTED_WINDOW_MS),
  };

  return (
    <>
      <FieldRow>
        {WINDOW_BOUNDS.map(bound => (
          <OrderField key={bound} name={`${kind}.${bound}`}>
            {binding => (
              <DateTimeField
                {...binding}
                label={t(`orderForm.${bound}`)}
                placeholder={t('order.anyTime')}
                timeZone={timeZone}
                suggestedValue={suggestedValues[bound]}
              />
            )}
          </OrderField>
        ))}
      </FieldRow>
      <TimeZoneNotice timeZone={timeZone} />
    </>
  );
}

function StopFields({kind}: {kind: OrderStopKind}) {
  const {t} = useTranslation();
  const {control, setTimeZone} = useOrderFormContext();
  const unresolvedText = useWatch({control, name: `${kind}.unresolvedText`});

  return (
    <>
      <OrderField name={`${kind}.address`}>
        {binding => (
          <AddressField
            {...binding}
            label={t(`orderForm.addresses.${kind}`)}
            unresolvedText={unresolvedText}
            hint={unresolvedText && !binding.value ? t('orderForm.unresolvedAddress') : undefined}
            onChange={place => {
              setTimeZone(kind, place.timeZone);
              binding.onChange(place);
            }}
          />
        )}
      </OrderField>
      <WindowFields kind={kind} />
      <OrderTextField
        name={`${kind}.serviceMin`}
        label={t(`order.serviceTimes.${kind}`)}
        icon={Timer}
        unit={t('unitSymbols.minute')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <OrderTextField
        name={`${kind}.contactPhone`}
        label={t('orderForm.contactPhone')}
        icon={Phone}
        placeholder={t('orderForm.optional')}
        inputMode="tel"
      />
    </>
  );
}

function LockedStop({kind, stop}: {kind: OrderStopKind; stop: Stop}) {
  const {t} = useTranslation();
  const {formatWindow} = useStopText();
  return (
    <>
      <ListRow title={stop.address} subtitle={formatWindow(stop) ?? t('order.anyTime')} />
      <Banner tone="neutral" icon={Lock} message={t(`orderForm.locked.${kind}`)} />
    </>
  );
}

export function StopSection({kind}: {kind: OrderStopKind}) {
  const lockedStop = useOrderFormContext().lockedStops[kind];
  return (
    <OrderStopCard kind={kind} status={lockedStop && 'done'}>
      {lockedStop ? <LockedStop kind={kind} stop={lockedStop} /> : <StopFields kind={kind} />}
    </OrderStopCard>
  );
}
