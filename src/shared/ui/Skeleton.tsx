import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import {useTheme} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Card} from './Card';
import {Column, Row} from './Layout';

export function Skeleton({width = '100%', height = 16}: {width?: DimensionValue; height?: number}) {
  const {colors} = useTheme();
  return <View style={{width, height, borderRadius: RADII.input, backgroundColor: colors.chipBackground}} />;
}

export function SkeletonList({rowCount = 3}: {rowCount?: number}) {
  const {t} = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={12}>
      {Array.from({length: rowCount}, (_item, index) => (
        <Card key={index} variant="list">
          <Row gap={12}>
            <Skeleton width={44} height={44} />
            <Column grow gap={8}>
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
