import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type {LucideIcon} from 'lucide-react-native';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Pod} from '@domain/pod';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {FullScreenModal} from '@/shared/ui/FullScreenModal';
import {Icon} from '@/shared/ui/Icon';
import {IconButton} from '@/shared/ui/IconButton';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import {usePhotoUri} from '../model/usePhotoUri';

interface PhotoTileProps {
  photoId: string;
  photoNumber: number;
  /** Omitted during the capture. */
  pod?: Pod;
}

function PhotoViewer({uri, label, onClose}: {uri: string; label: string; onClose: () => void}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <FullScreenModal onBack={onClose}>
      <View style={[styles.viewer, {paddingTop: insets.top + 8, paddingBottom: insets.bottom + 52}]}>
        <IconButton icon={X} color="onBrand" size={56} label={t('common.close')} onPress={onClose} />
        <Image source={{uri}} aria-label={label} resizeMode="contain" style={styles.fullImage} />
      </View>
    </FullScreenModal>
  );
}

function TileMessage({icon, message}: {icon: LucideIcon; message: string}) {
  return (
    <>
      <Icon icon={icon} />
      <Text variant="caption" align="center">
        {message}
      </Text>
    </>
  );
}

/** Fills its parent, and opens the photo at full size when pressed. */
export function PhotoTile({photoId, photoNumber, pod}: PhotoTileProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const viewer = useDisclosure();
  const {data: uri, isPending, isError, refetch} = usePhotoUri(photoId, pod);
  const label = t('pod.photoLabel', {number: photoNumber});

  if (!uri) {
    return (
      <Touchable onPress={() => void refetch()} style={styles.tile}>
        {isPending && <ActivityIndicator aria-label={t('common.loading')} />}
        {isError && <TileMessage icon={RotateCw} message={t('common.retry')} />}
        {uri === null && <TileMessage icon={CloudUpload} message={t('pod.photoPending')} />}
      </Touchable>
    );
  }
  return (
    <>
      <Touchable aria-label={label} onPress={viewer.open} style={styles.tile}>
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      </Touchable>
      {viewer.isOpen && <PhotoViewer uri={uri} label={label} onClose={viewer.close} />}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 4,
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.chipBackground,
  },
  viewer: {flex: 1, backgroundColor: colors.backdrop},
  fullImage: {flex: 1},
}));
