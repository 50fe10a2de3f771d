import {Row} from './Layout';
import {Text} from './Text';

/** Renders nothing when `value` is null. */
export function ValueRow({label, value}: {label: string; value: string | null}) {
  if (value === null) return null;
  return (
    <Row accessible gap={16} justify="space-between">
      <Text color="textSecondary">{label}</Text>
      <Text weight="bold" align="right">
        {value}
      </Text>
    </Row>
  );
}
