import {useTranslation} from 'react-i18next';
import {createIntegerRange} from '@domain/arrays';
import {ROUTE_PREFERENCES} from '@domain/directions';
import {MAX_CONTINUOUS_DRIVING_MIN} from '@domain/schedule';
import {shortenAddress} from '@/entities/place/model/addressText';
import {SelectField} from '@/shared/forms/SelectField';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from '@/shared/ui/Button';
import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {Sheet} from '@/shared/ui/Sheet';
import {SwitchRow} from '@/shared/ui/SwitchRow';
import type {RouteDraft} from '../model/useRouteDraft';

const DRIVEN_STEP_MIN = 15;
const DRIVEN_DURATIONS_MIN = createIntegerRange({
  min: 0,
  max: MAX_CONTINUOUS_DRIVING_MIN / DRIVEN_STEP_MIN,
}).map(stepCount => stepCount * DRIVEN_STEP_MIN);

export function RouteOptionsSheet({draft, onClose}: {draft: RouteDraft; onClose: () => void}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatters();
  const {fields, updateFields} = draft;

  return (
    <Sheet title={t('planner.options.title')} onClose={onClose}>
      <SegmentedControl
        label={t('planner.options.preference')}
        options={ROUTE_PREFERENCES.map(value => ({value, label: t(`routePreferences.${value}`)}))}
        value={fields.preference}
        onChange={preference => updateFields({preference})}
      />
      {draft.start && (
        <SwitchRow
          title={t('planner.options.returnToStart')}
          subtitle={shortenAddress(draft.start.address)}
          value={draft.returnsToStart}
          onChange={draft.setReturnsToStart}
        />
      )}
      {(!draft.areBreaksRequired || fields.drivenMin === null) && (
        <SwitchRow
          title={t('planner.options.planBreaks')}
          value={fields.drivenMin !== null}
          onChange={isEnabled => updateFields({drivenMin: isEnabled ? 0 : null})}
        />
      )}
      {fields.drivenMin !== null && (
        <SelectField
          label={t('planner.options.driven')}
          hint={t('planner.options.breakRule')}
          options={DRIVEN_DURATIONS_MIN.map(value => ({value, label: formatDuration(value)}))}
          value={fields.drivenMin}
          onChange={drivenMin => updateFields({drivenMin})}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
