import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {parseEmailCodeLink} from '@domain/emailCode';
import {useSession} from '@/entities/user/model/useSession';
import type {ScreenParams} from '@/shared/navigation/screenParams';
import {useServices} from '@/shared/services/services';
import {useToast} from '@/shared/ui/ToastProvider';

/** Continues a sign-up or a password reset when the link of its mail opens the app. */
export function useEmailCodeLinks(navigation: NavigationContainerRef<ScreenParams>): void {
  const {t} = useTranslation();
  const {links} = useServices();
  const {session} = useSession();
  const {showToast} = useToast();

  const handleLink = useEffectEvent((url: string) => {
    const params = parseEmailCodeLink(url);
    if (!params) return;
    if (session) showToast({message: t('auth.linkWhileSignedIn')});
    else navigation.reset({index: 1, routes: [{name: 'SignIn'}, {name: 'CodeEntry', params}]});
  });

  useEffect(() => links.subscribe(url => handleLink(url)), [links]);
}
