import Trash from 'lucide-react-native/icons/trash';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {createThemedStyles} from '@/shared/theme/theme';
import {RADII} from '@/shared/theme/tokens';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

interface SwipeToDeleteProps {
  /** The row slides back when this resolves to false. */
  onDelete: () => Promise<boolean>;
  children: (isSwiping: boolean) => ReactNode;
}

/** Calls `onDelete` when the row is released beyond half of its width. */
export function SwipeToDelete({onDelete, children}: SwipeToDeleteProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function deleteRow() {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  function renderBackground() {
    return (
      <Row aria-hidden grow justify="flex-end" style={isSwiping && styles.background}>
        {isSwiping && (
          <>
            <Text weight="bold" color="danger">
              {t('common.delete')}
            </Text>
            <Icon icon={Trash} color="danger" />
          </>
        )}
      </Row>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={() => void deleteRow()}>
      {children(isSwiping)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {paddingHorizontal: 24, borderRadius: RADII.listCard, backgroundColor: colors.dangerBackground},
}));
