import Camera from 'lucide-react-native/icons/camera';
import X from 'lucide-react-native/icons/x';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_POD_PHOTO_COUNT} from '@domain/pod';
import {PhotoCameraModal} from '@/shared/camera/PhotoCameraModal';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII, SIZES} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {SectionCard} from '@/shared/ui/SectionCard';
import {Text} from '@/shared/ui/Text';
import {Touchable} from '@/shared/ui/Touchable';
import type {PodPhotos} from '../model/usePodPhotos';
import {PhotoGrid} from './PhotoGrid';
import {PhotoTile} from './PhotoTile';

export function PhotoCaptureCard({photos: {photoIds, addPhoto, removePhoto}}: {photos: PodPhotos}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const camera = useDisclosure();

  return (
    <SectionCard
      title={t('pod.photos')}
      trailing={
        <Text variant="secondary">
          {t('pod.photoCount', {number: photoIds.length, max: MAX_POD_PHOTO_COUNT})}
        </Text>
      }>
      <PhotoGrid>
        {photoIds.map((photoId, index) => (
          <Fragment key={photoId}>
            <PhotoTile photoId={photoId} photoNumber={index + 1} />
            <Touchable
              aria-label={t('pod.removePhoto', {number: index + 1})}
              onPress={() => removePhoto(photoId)}
              style={styles.removeButton}>
              <View style={styles.removeDisc}>
                <Icon icon={X} color="onBrand" size={14} strokeWidth={3} />
              </View>
            </Touchable>
          </Fragment>
        ))}
        {photoIds.length < MAX_POD_PHOTO_COUNT && (
          <Touchable aria-label={t('pod.addPhoto')} onPress={camera.open} style={styles.addTile}>
            <Icon icon={Camera} color="brandText" size={28} />
          </Touchable>
        )}
      </PhotoGrid>
      {camera.isOpen && (
        <PhotoCameraModal
          title={t('pod.addPhoto')}
          subject="goods"
          fallbackMessage={t('pod.withoutCamera')}
          onPhoto={uri => addPhoto(uri).then(camera.close)}
          onClose={camera.close}
        />
      )}
    </SectionCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  addTile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    backgroundColor: colors.brandBackground,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: {padding: 5, borderRadius: RADII.pill, backgroundColor: `${colors.backdrop}CC`},
}));
