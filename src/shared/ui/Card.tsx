import {View, type ViewProps} from 'react-native';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Touchable} from './Touchable';

interface CardProps extends ViewProps {
  variant?: 'section' | 'list';
  onPress?: () => void;
}

export function Card({variant = 'section', onPress, style, ...props}: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 12,
    padding: 16,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  section: {borderRadius: RADII.sectionCard},
  list: {borderRadius: RADII.listCard},
}));
