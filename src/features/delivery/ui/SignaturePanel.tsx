import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {Signature, SIGNATURE_ASPECT_RATIO} from '@/entities/pod/ui/Signature';
import {createThemedStyles, useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Text} from '@/shared/ui/Text';

/** An empty `path` shows the invitation to sign. */
export function SignaturePanel({path}: {path: string}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="8%"
          x2="92%"
          y1="80%"
          y2="80%"
          stroke={colors.inputBorder}
          strokeOpacity={0.6}
          strokeDasharray="5 4"
        />
      </Svg>
      {path === '' ? <Text color="textSecondary">{t('pod.signHere')}</Text> : <Signature path={path} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    borderRadius: RADII.listCard,
    backgroundColor: colors.screenBackground,
    pointerEvents: 'none',
  },
}));
