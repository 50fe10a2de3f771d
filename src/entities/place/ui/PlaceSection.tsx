import {Children, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '@/shared/ui/Card';
import {Divider} from '@/shared/ui/Divider';
import {Column} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

/** A titled card with a divider between its rows. */
export function PlaceSection({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <Column gap={8} style={styles.section}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Card variant="list" style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {marginTop: 4},
  card: {gap: 0, paddingVertical: 0, paddingHorizontal: 12},
});
