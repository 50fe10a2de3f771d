import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StopEta} from '@domain/stop';
import {useRouteActions} from '@/entities/route/model/useRouteActions';
import {useApi} from '@/shared/api/useApi';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/services';
import {useMemberStorage} from '@/shared/storage/memberStorage';
import {getAnnouncementText} from './announcementText';
import type {Assignment} from './assignment';
import {fetchItinerary, type ItineraryRequest} from './fetchItinerary';
import {GuidanceController} from './GuidanceController';
import {createGuidanceStorage} from './guidanceStorage';
import {createGuidanceStore, type Announcement} from './guidanceStore';
import {useVoice} from './useVoice';

function useBackgroundOperation(): void {
  const {t} = useTranslation();
  const {power} = useServices();
  const title = t('navigation.notification.title');
  const message = t('navigation.notification.message');
  useEffect(() => power.keepScreenAwake(), [power]);
  useEffect(() => power.runInBackground({title, message}), [message, power, title]);
}

/** Runs a `GuidanceController`, and with it the location service, while the caller is mounted. */
export function useGuidance(assignment: Assignment) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const services = useServices();
  const api = useApi();
  const memberStorage = useMemberStorage();
  const routeActions = useRouteActions();
  const {speakText} = useVoice();
  const [store] = useState(createGuidanceStore);
  const controllerRef = useRef<GuidanceController>(null);
  useBackgroundOperation();

  const getAssignment = useEffectEvent(() => assignment);
  const requestItinerary = useEffectEvent((request: ItineraryRequest, signal: AbortSignal) =>
    fetchItinerary(api, request, signal),
  );
  const speakAnnouncement = useEffectEvent((announcement: Announcement) => {
    // Neither a turn nor a refusal may wait behind queued speech.
    const isImminentTurn = announcement.type === 'maneuver' && announcement.distanceM === null;
    if (isImminentTurn || announcement.type === 'refused') services.speechSynthesis.stopSpeaking();
    speakText(getAnnouncementText(t, formatters, announcement));
  });
  // The next report replaces a failed one.
  const reportEtas = useEffectEvent(
    (etas: StopEta[]) => void routeActions.reportEtas(assignment.route.id, etas).catch(() => undefined),
  );

  useEffect(() => {
    const {loadSession, saveSession} = createGuidanceStorage(memberStorage);
    const dependencies = {
      services,
      store,
      fetchItinerary: requestItinerary,
      speakAnnouncement,
      reportEtas,
      saveSession,
    };
    let isMounted = true;
    void loadSession().then(session => {
      if (isMounted) controllerRef.current = new GuidanceController(dependencies, getAssignment(), session);
    });
    return () => {
      isMounted = false;
      controllerRef.current?.stopGuidance();
      controllerRef.current = null;
      services.speechSynthesis.stopSpeaking();
    };
  }, [memberStorage, services, store]);

  useEffect(() => controllerRef.current?.setAssignment(assignment), [assignment]);

  return {store, retryRouting: () => controllerRef.current?.requestRouteAtNextFix()};
}
