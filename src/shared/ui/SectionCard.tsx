import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Column, Row} from './Layout';
import {Text} from './Text';

interface SectionCardProps {
  title: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  children: ReactNode;
}

export function SectionCard({title, icon, trailing, children}: SectionCardProps) {
  return (
    <Card>
      <Row gap={12}>
        {icon && <IconTile icon={icon} />}
        <Column grow>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
