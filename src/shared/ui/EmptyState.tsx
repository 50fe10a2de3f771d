import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Illustration} from './Illustration';
import {Column} from './Layout';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isWarning?: boolean;
  /** Omits the illustration. */
  isCompact?: boolean;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, isWarning, isCompact, children}: EmptyStateProps) {
  return (
    <Column gap={20} align="center" justify="center" style={styles.container}>
      {!isCompact && <Illustration icon={icon} isWarning={isWarning} />}
      <Column gap={8} style={styles.fullWidth}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      <Column gap={12} style={styles.fullWidth}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingHorizontal: 16},
  fullWidth: {width: '100%', maxWidth: 400},
});
