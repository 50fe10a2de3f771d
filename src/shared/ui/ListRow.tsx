import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '@/shared/theme/palette';
import {SIZES} from '@/shared/theme/tokens';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A third line. */
  caption?: string;
  captionColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is given. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({title, subtitle, caption, captionColor, leading, trailing, onPress}: ListRowProps) {
  const content = (
    <Row gap={12} style={styles.row}>
      {leading}
      <Column grow>
        <Text weight="medium">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {caption ? (
          <Text variant="caption" color={captionColor}>
            {caption}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={20} /> : trailing}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({row: {minHeight: SIZES.touchTarget}});
