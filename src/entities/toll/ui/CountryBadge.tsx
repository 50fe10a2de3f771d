import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/theme';
import {Text} from '@/shared/ui/Text';
import {useCountryName} from '../model/useCountryName';

export function CountryBadge({country}: {country: string}) {
  const styles = useStyles();
  const getCountryName = useCountryName();
  return (
    <View accessible role="img" aria-label={getCountryName(country)} style={styles.badge}>
      <Text variant="caption" weight="bold" color="onBrand" allowFontScaling={false}>
        {country}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 28,
    borderRadius: 6,
    backgroundColor: colors.navy,
  },
}));
