import Flame from 'lucide-react-native/icons/flame';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {TUNNEL_CODES, type TunnelCode} from '@domain/hazmat';
import {useHazmatText} from '@/entities/order/model/useHazmatText';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {Option} from '@/shared/ui/option';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {PickerButton} from '@/shared/ui/PickerButton';

interface LoadPickerProps {
  tunnelCode: TunnelCode | null;
  onSelect: (tunnelCode: TunnelCode | null) => void;
}

export function LoadPicker({tunnelCode, onSelect}: LoadPickerProps) {
  const {t} = useTranslation();
  const {describeTunnelCode} = useHazmatText();
  const sheet = useDisclosure();

  const options: Option<TunnelCode | 'none'>[] = [
    {value: 'none', icon: Package, label: t('routePreview.load.noHazmat')},
    ...TUNNEL_CODES.map(code => ({
      value: code,
      icon: Flame,
      label: t('routePreview.load.tunnelCode', {code}),
      description: describeTunnelCode(code),
    })),
  ];

  return (
    <>
      <PickerButton
        label={t('routePreview.load.title')}
        icon={Flame}
        tone={tunnelCode ? 'hazmat' : 'neutral'}
        valueText={tunnelCode ? t('hazmat.adrCode', {code: tunnelCode}) : t('routePreview.load.none')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('routePreview.load.title')}
          options={options}
          value={tunnelCode ?? 'none'}
          onChange={value => onSelect(value === 'none' ? null : value)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
