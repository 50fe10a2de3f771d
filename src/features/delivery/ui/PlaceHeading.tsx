import {StopName} from '@/entities/stop/ui/StopName';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

export function PlaceHeading({label, name, address}: {label: string; name: string; address: string}) {
  return (
    <Column gap={2}>
      <Text variant="label">{label}</Text>
      <StopName name={name} />
      <Text variant="secondary" selectable>
        {address}
      </Text>
    </Column>
  );
}
