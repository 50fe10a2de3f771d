import Ban from 'lucide-react-native/icons/ban';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Construction from 'lucide-react-native/icons/construction';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import PackageX from 'lucide-react-native/icons/package-x';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FAIL_REASONS, type FailReason} from '@domain/stop';
import {FormTextField} from '@/shared/forms/FormTextField';
import type {ScreenProps} from '@/shared/navigation/screenParams';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {ErrorBanner} from '@/shared/ui/ErrorState';
import {Icon} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {Touchable} from '@/shared/ui/Touchable';
import {useRouteStop, type StopContext} from '../model/useRouteStop';
import {useStopFailure} from '../model/useStopFailure';
import {StopUnavailableScreen} from './StopUnavailableScreen';

const REASON_ICONS = {
  nobody_present: DoorClosed,
  refused: Ban,
  not_ready: Hourglass,
  damaged: PackageX,
  no_access: Construction,
  wrong_address: MapPinOff,
  other: Ellipsis,
};

interface ReasonRowProps {
  reason: FailReason;
  isSelected: boolean;
  onSelect: (reason: FailReason) => void;
}

function ReasonRow({reason, isSelected, onSelect}: ReasonRowProps) {
  const {t} = useTranslation();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(reason)}>
      <ListRow
        title={t(`stop.failReasons.${reason}`)}
        leading={<IconTile icon={REASON_ICONS[reason]} tone={isSelected ? 'brand' : 'neutral'} />}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'brandText' : 'inputBorder'}
            size={24}
          />
        }
      />
    </Touchable>
  );
}

function StopFailureForm({context}: {context: StopContext}) {
  const {t} = useTranslation();
  const {control, error, isSaving, submitFailure} = useStopFailure(context);
  const {field, fieldState} = useController({control, name: 'reason'});
  const reasonError = fieldState.error?.message;

  return (
    <Screen
      title={t('stopFailure.title')}
      footer={
        <>
          {reasonError ? <Banner tone="danger" message={reasonError} /> : null}
          {error && <ErrorBanner error={error} />}
          <Button label={t('stopFailure.confirm')} isLoading={isSaving} onPress={submitFailure} />
        </>
      }>
      {context.stop.kind === 'pickup' && <Banner tone="warning" message={t('stopFailure.pickupWarning')} />}
      <Card role="radiogroup" aria-label={t('stopFailure.title')}>
        {FAIL_REASONS.map(reason => (
          <ReasonRow
            key={reason}
            reason={reason}
            isSelected={reason === field.value}
            onSelect={field.onChange}
          />
        ))}
      </Card>
      <Card>
        <FormTextField control={control} name="note" label={t('stopFailure.note')} multiline />
      </Card>
    </Screen>
  );
}

export function StopFailureScreen({route: {params}}: ScreenProps<'StopFailure'>) {
  const context = useRouteStop(params);
  return context ? <StopFailureForm context={context} /> : <StopUnavailableScreen />;
}
