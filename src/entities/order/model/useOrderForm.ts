import {useState} from 'react';
import {get, useWatch, type FieldErrors} from 'react-hook-form';
import {v4 as generateUuid} from 'uuid';
import type {OrderFields} from '@domain/order';
import type {OrderStopKind} from '@domain/stop';
import {formatInstant, type Instant} from '@domain/time';
import {getEpochMs, getLocalDateTime} from '@domain/timeZone';
import {useDiscardGuard} from '@/shared/forms/useDiscardGuard';
import {useValidatedForm} from '@/shared/forms/useValidatedForm';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {useServices} from '@/shared/services/services';
import {getLockedStops} from './lockedStops';
import {
  createOrderFormValues,
  HAZMAT_FIELD_NAMES,
  ORDER_FIELD_NAMES,
  WINDOW_BOUNDS,
  type OrderDraft,
  type OrderFieldName,
  type OrderFormValues,
} from './orderForm';
import {orderFormSchema} from './orderFormSchema';
import {useOrderActions} from './useOrderActions';
import {useOrder} from './useOrders';

/** Read on the first render only. */
interface OrderFormOptions {
  /** The order to replace. Without it, saving creates an order. */
  orderId?: string;
  draft: OrderDraft;
  /** Each stays highlighted until the user changes it. */
  highlightedFields?: readonly OrderFieldName[];
  /** Asks before leaving even if the user has changed nothing. */
  isDraftUnsaved?: boolean;
  /** What the pickers of the windows open on while the form has no window. */
  suggestedWindowStart?: Instant | null;
}

export type OrderForm = ReturnType<typeof useOrderForm>;
export const [OrderFormProvider, useOrderFormContext] = createRequiredContext<OrderForm>('OrderForm');

/** Returns the instant whose wall-clock time in `targetZone` equals that of `instant` in `sourceZone`. */
function keepWallClockTime(instant: Instant, sourceZone: string, targetZone: string): Instant {
  return formatInstant(getEpochMs(getLocalDateTime(Date.parse(instant), sourceZone), targetZone));
}

export function useOrderForm(options: OrderFormOptions) {
  const {system} = useServices();
  const {formatInputNumber} = useFormatters();
  const orderActions = useOrderActions();

  const [orderId] = useState(() => options.orderId ?? generateUuid());
  const [initialValues] = useState(() =>
    createOrderFormValues(options.draft, {deviceTimeZone: system.getTimeZone(), formatInputNumber}),
  );
  const [highlightedFields, setHighlightedFields] = useState(options.highlightedFields ?? []);
  // A new object for each failed submit, so that the same field is scrolled to again.
  const [scrollTarget, setScrollTarget] = useState<{name?: OrderFieldName}>({});
  const [saveError, setSaveError] = useState<unknown>(null);

  const {control, formState, getValues, setValue, handleSubmit} = useValidatedForm(
    orderFormSchema,
    initialValues,
  );
  const hasHazmat = useWatch({control, name: 'hasHazmat'});
  const {disableGuard} = useDiscardGuard(formState.isDirty || Boolean(options.isDraftUnsaved));
  const savedOrder = useOrder(options.orderId);
  const lockedStops = savedOrder ? getLockedStops(savedOrder) : {};
  const hiddenFields: readonly OrderFieldName[] = hasHazmat ? [] : HAZMAT_FIELD_NAMES;

  function setTimeZone(kind: OrderStopKind, timeZone: string) {
    const stop = {...getValues(kind)};
    if (stop.timeZone === timeZone) return;
    setValue(`${kind}.timeZone`, timeZone);
    for (const bound of WINDOW_BOUNDS) {
      const instant = stop[bound];
      if (instant) setValue(`${kind}.${bound}`, keepWallClockTime(instant, stop.timeZone, timeZone));
    }
  }

  function clearHighlight(name: OrderFieldName) {
    if (highlightedFields.includes(name))
      setHighlightedFields(highlightedFields.filter(field => field !== name));
  }

  function scrollToFirstError(errors: FieldErrors<OrderFormValues>) {
    setScrollTarget({name: ORDER_FIELD_NAMES.find(name => get(errors, name))});
  }

  /** Calls `onSaved` once the order is valid and stored on the phone. */
  function saveOrder(onSaved: (savedOrderId: string) => void) {
    async function storeOrder(fields: OrderFields) {
      await orderActions.saveOrder(orderId, {...fields, ...lockedStops});
      disableGuard();
      onSaved(orderId);
    }
    setSaveError(null);
    // A stop can be served while the form is open. Its hidden input must not fail validation.
    if (lockedStops.pickup) setValue('pickup', initialValues.pickup);
    if (lockedStops.delivery) setValue('delivery', initialValues.delivery);
    handleSubmit(storeOrder, scrollToFirstError)().catch(setSaveError);
  }

  return {
    control,
    lockedStops,
    scrollTarget,
    saveError,
    suggestedWindowStart: options.suggestedWindowStart ?? null,
    highlightedFields: highlightedFields.filter(name => !hiddenFields.includes(name)),
    isSaving: formState.isSubmitting,
    clearHighlight,
    setTimeZone,
    saveOrder,
  };
}
