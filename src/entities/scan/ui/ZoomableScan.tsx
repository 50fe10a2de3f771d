import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '@/shared/theme/theme';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/Layout';
import {useZoom} from '../model/useZoom';

export function ZoomableScan({uri}: {uri: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {gesture, contentStyle, measureViewport, zoomIn, zoomOut} = useZoom();

  // On Android a modal is outside the app's gesture root.
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View onLayout={measureViewport} style={styles.viewport}>
          <Animated.View style={[styles.fill, contentStyle]}>
            <Image
              role="img"
              accessible
              aria-label={t('invoiceScan.document')}
              source={{uri}}
              resizeMode="contain"
              resizeMethod="scale"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Column gap={12} style={[styles.controls, {bottom: 16 + insets.bottom}]}>
        <IconButton variant="floating" icon={ZoomIn} label={t('invoiceScan.zoomIn')} onPress={zoomIn} />
        <IconButton variant="floating" icon={ZoomOut} label={t('invoiceScan.zoomOut')} onPress={zoomOut} />
      </Column>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  fill: {flex: 1},
  viewport: {flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop},
  controls: {position: 'absolute', right: 16},
}));
