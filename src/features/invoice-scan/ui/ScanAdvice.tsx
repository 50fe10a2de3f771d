import Focus from 'lucide-react-native/icons/focus';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {IconTile} from '@/shared/ui/IconTile';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import {DocumentDrawing} from './DocumentDrawing';

const TIPS = [
  {name: 'page', icon: Scan},
  {name: 'light', icon: Sun},
  {name: 'steady', icon: Focus},
] as const;

function ScanAdvice({title, message, children}: {title: string; message: string; children: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Column gap={16} align="center" justify="center" style={styles.summary}>
        {children}
        <Column gap={8}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      <Card>
        {TIPS.map(({name, icon}) => (
          <Row key={name} gap={12}>
            <IconTile icon={icon} />
            <Text weight="medium" style={styles.tip}>
              {t(`invoiceScan.tips.${name}`)}
            </Text>
          </Row>
        ))}
      </Card>
    </>
  );
}

export function ScanIntro() {
  const {t} = useTranslation();
  return (
    <ScanAdvice title={t('invoiceScan.introTitle')} message={t('invoiceScan.introMessage')}>
      <DocumentDrawing />
    </ScanAdvice>
  );
}

export function RetakeAdvice({photoUri, error}: {photoUri: string; error: unknown}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  return (
    <ScanAdvice title={t('invoiceScan.unreadableTitle')} message={getErrorMessage(error)}>
      <View aria-hidden>
        <Image source={{uri: photoUri}} resizeMethod="resize" style={styles.photo} />
        <View style={styles.badge}>
          <Icon icon={TriangleAlert} color="hazmatText" size={22} />
        </View>
      </View>
    </ScanAdvice>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {flexGrow: 1, padding: 8},
  tip: {flex: 1},
  photo: {
    width: 116,
    height: 152,
    borderWidth: 2,
    borderRadius: RADII.listCard,
    borderColor: colors.accent,
    backgroundColor: colors.chipBackground,
  },
  badge: {
    position: 'absolute',
    right: -18,
    bottom: 12,
    padding: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
