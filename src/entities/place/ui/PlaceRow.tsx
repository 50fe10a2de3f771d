import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';
import {getDistanceM, type LatLon} from '@domain/geometry';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {Tone} from '@/shared/theme/palette';
import {IconTile} from '@/shared/ui/IconTile';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {NamedPlace} from '../model/namedPlace';

interface PlaceRowProps {
  place: NamedPlace;
  icon: LucideIcon;
  tone: Tone;
  warning?: string;
  /** The straight-line distance is measured from here. */
  position: LatLon | null;
  onSelect: (place: NamedPlace) => void;
}

export function PlaceRow({place, icon, tone, warning, position, onSelect}: PlaceRowProps) {
  const {formatDistance} = useFormatters();
  return (
    <Touchable onPress={() => onSelect(place)} style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column grow>
        <Text weight="medium">{place.name}</Text>
        {place.detail ? <Text variant="secondary">{place.detail}</Text> : null}
        {warning ? (
          <Text variant="caption" color="warning">
            {warning}
          </Text>
        ) : null}
      </Column>
      {position && <Text variant="caption">{formatDistance(getDistanceM(position, place) / 1000)}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12},
});
