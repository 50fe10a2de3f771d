import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {Avatar} from '@/entities/user/ui/Avatar';
import {Column, Row} from '@/shared/ui/Layout';
import {Text} from '@/shared/ui/Text';

/** The signed-in user, on the header's background. */
export function MemberProfile() {
  const {t} = useTranslation();
  const {user} = useMember();
  return (
    <Row accessible gap={16}>
      <Avatar name={user.displayName} size={64} />
      <Column grow>
        <Text variant="label" color="accent">
          {t(`user.roles.${user.role}`)}
        </Text>
        <Text variant="heading" color="onBrand">
          {user.displayName}
        </Text>
        <Text variant="secondary" color="onHeaderSecondary">
          {user.email}
        </Text>
      </Column>
    </Row>
  );
}
