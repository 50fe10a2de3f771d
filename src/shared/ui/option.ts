import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Replaces the icon in a sheet. */
  leading?: ReactNode;
  /** A highlighted third line in a sheet. */
  warning?: string;
}
