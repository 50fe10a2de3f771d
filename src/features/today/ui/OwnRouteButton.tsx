import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {useMember} from '@/entities/user/model/member';
import {useAppNavigation} from '@/shared/navigation/screenParams';
import {Button} from '@/shared/ui/Button';

/** Renders nothing after the trial. */
export function OwnRouteButton({variant}: {variant: 'primary' | 'secondary'}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isReadOnly} = useMember();
  if (isReadOnly) return null;
  return (
    <Button
      variant={variant}
      icon={Search}
      label={t('today.createRoute')}
      onPress={() => navigation.navigate('RoutePreview')}
    />
  );
}
