import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDayText} from '@/shared/i18n/useDayText';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';
import type {DayRow} from '../model/orderRows';

interface DayHeaderProps {
  row: DayRow;
  todayIndex: number;
  onPlan?: (orderIds: string[]) => void;
}

export function DayHeader({row: {dayIndex, draftIds}, todayIndex, onPlan}: DayHeaderProps) {
  const {t} = useTranslation();
  const getDayText = useDayText();

  return (
    <Row wrap justify="space-between" style={styles.header}>
      <Text role="heading" variant="label">
        {dayIndex === null ? t('orders.noDate') : getDayText(dayIndex, todayIndex)}
      </Text>
      {onPlan && draftIds.length > 0 && (
        <Button
          isCompact
          variant="link"
          icon={Route}
          label={t('orders.planDrafts', {count: draftIds.length})}
          style={styles.planButton}
          onPress={() => onPlan(draftIds)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the gaps of the list.
  header: {paddingVertical: 12, marginTop: -10, marginBottom: -12},
  planButton: {maxWidth: '100%', marginVertical: -12},
});
