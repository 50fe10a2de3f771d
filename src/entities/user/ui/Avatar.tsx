import {View} from 'react-native';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Text} from '@/shared/ui/Text';

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({name, size = 44}: {name: string; size?: number}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, {width: size, height: size}]}>
      <Text weight="bold" color="brandText" allowFontScaling={false} style={{fontSize: size * 0.36}}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.brandBackground,
  },
}));
