import {getBanPrompt, type BanPrompt} from '@domain/guidance/banPrompts';
import {updateGuidance} from '@domain/guidance/engine';
import {calculateForecast} from '@domain/guidance/etas';
import {
  activateLeg,
  findCachedPosition,
  findLegIndex,
  mergeRefreshedLeg,
  type ActiveLeg,
  type ItineraryPosition,
} from '@domain/guidance/itinerary';
import {REFRESH_INTERVAL_MS, resetRequestThrottle} from '@domain/guidance/routeRequests';
import {INITIAL_GUIDANCE_STATE, type GuidanceEvent} from '@domain/guidance/state';
import {switchCourse} from '@domain/guidance/tracking';
import {getDriverHours} from '@domain/route';
import type {StopEta} from '@domain/stop';
import {SECOND_MS} from '@domain/time';
import type {Services} from '@/shared/services/services';
import type {Unsubscribe} from '@/shared/services/subscription';
import {getChangeNotice, serializeAssignment, type Assignment} from './assignment';
import type {ItineraryRequest, ItineraryResult} from './fetchItinerary';
import type {GuidanceSession} from './guidanceStorage';
import type {Announcement, GuidanceStore, Notice} from './guidanceStore';
import {HoursTracker, isWorkingAtStop} from './HoursTracker';
import {getRefreshNotice, getRequestOrigin, isResponseOutdated, type RouteRequest} from './routeUpdates';
import {selectBanConflict} from './selectors';

export interface GuidanceDependencies {
  services: Pick<Services, 'clock' | 'connectivity' | 'location' | 'motionSensors'>;
  store: GuidanceStore;
  fetchItinerary: (request: ItineraryRequest, signal: AbortSignal) => Promise<ItineraryResult>;
  speakAnnouncement: (announcement: Announcement) => void;
  reportEtas: (etas: StopEta[]) => void;
  saveSession: (session: GuidanceSession) => void;
}

const NOTICE_DURATION_MS = 12 * SECOND_MS;
/** A refresh updates the ETAs. The margin lets the fix that triggers it arrive first. */
const MAX_FORECAST_AGE_MS = REFRESH_INTERVAL_MS + 2 * SECOND_MS;

/** Runs the guidance state machine for one route: feeds it events, performs its effects and publishes snapshots. */
export class GuidanceController {
  private readonly dependencies: GuidanceDependencies;
  private readonly hoursTracker: HoursTracker;
  private readonly subscriptions: Unsubscribe[];
  private assignment: Assignment;
  private state = INITIAL_GUIDANCE_STATE;
  private leg: ActiveLeg | null = null;
  /** No cached geometry is used for this stop until the server returns a route again. */
  private refusedStopId: string | null;
  private pendingRequest: (RouteRequest & {abortController: AbortController}) | null = null;
  private forecastTimeMs = 0;
  private lastBanPrompt: BanPrompt | null = null;
  private noticeTimer: ReturnType<typeof setTimeout> | undefined;

  /** Starts guidance. `session` is the last stored one, which can belong to another route. */
  constructor(dependencies: GuidanceDependencies, assignment: Assignment, session: GuidanceSession | null) {
    const isSameRoute = session?.routeId === assignment.route.id;
    this.dependencies = dependencies;
    this.assignment = assignment;
    this.hoursTracker = new HoursTracker(session?.hoursLog ?? null, !isSameRoute);
    this.refusedStopId = isSameRoute ? session.refusedStopId : null;
    this.selectLeg(isSameRoute ? session.position : null);
    this.updateForecast();
    this.subscriptions = this.subscribeToServices();
  }

  stopGuidance(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelRequest();
    clearTimeout(this.noticeTimer);
    this.saveSession(false);
  }

  setAssignment(assignment: Assignment): void {
    const previous = this.assignment;
    this.assignment = assignment;
    const hasChanged = serializeAssignment(previous) !== serializeAssignment(assignment);
    const hasAwaitedPlan = !this.leg && previous.route.plan !== assignment.route.plan;
    if (!hasChanged && !hasAwaitedPlan) return;

    if (!this.isLegCurrent()) this.selectLeg(this.getPosition());
    this.requestRouteAtNextFix();
    this.updateForecast();
    this.showNotice(getChangeNotice(previous, assignment));
  }

  requestRouteAtNextFix(): void {
    this.cancelRequest();
    this.state = resetRequestThrottle(this.state);
    this.dependencies.store.setState({failure: null});
  }

  private subscribeToServices(): Unsubscribe[] {
    const {connectivity, location, motionSensors} = this.dependencies.services;
    const timer = setInterval(
      () => this.handleEvent({type: 'tick', timestampMs: this.getNowMs()}),
      SECOND_MS,
    );
    return [
      () => clearInterval(timer),
      // The receiver's clock can differ from the phone's, which times the ticks.
      location.watchFixes(fix =>
        this.handleEvent({type: 'fix', fix: {...fix, timestampMs: this.getNowMs()}}),
      ),
      motionSensors.watchSamples(sample => this.handleEvent({type: 'motion', sample})),
      connectivity.subscribe(() => {
        if (connectivity.isOnline()) this.requestRouteAtNextFix();
      }),
    ];
  }

  private handleEvent(event: GuidanceEvent): void {
    const hadFix = this.state.lastFix !== null;
    const {state, effects} = updateGuidance(this.leg?.course ?? null, this.state, event);
    this.state = state;
    if (event.type === 'motion') return;

    const nowMs = this.getNowMs();
    const breakPrompt = this.hoursTracker.recordActivity(this.assignment, state, nowMs);
    for (const effect of isWorkingAtStop(this.assignment, state) ? [] : effects) {
      if (effect.type === 'request_route') void this.requestRoute(effect);
      else this.dependencies.speakAnnouncement(effect);
    }
    if (breakPrompt) this.dependencies.speakAnnouncement(breakPrompt);

    const isFirstFix = !hadFix && state.lastFix !== null;
    const isForecastDue = !this.pendingRequest && nowMs - this.forecastTimeMs >= MAX_FORECAST_AGE_MS;
    if (isFirstFix || isForecastDue) this.updateForecast();
    else this.dependencies.store.setState({state, nowMs, hours: this.hoursTracker.hours});
    // The response to a pending request can avoid the ban.
    if (state.lastFix && !this.pendingRequest) this.announceBan();
  }

  private announceBan(): void {
    const conflict = selectBanConflict(this.dependencies.store.getState());
    const prompt = conflict && getBanPrompt(conflict, this.state, this.lastBanPrompt);
    if (!prompt) return;
    this.lastBanPrompt = prompt;
    this.dependencies.speakAnnouncement(prompt);
  }

  private async requestRoute(request: RouteRequest): Promise<void> {
    // On a slow connection, replacing a pending reroute would let none finish.
    if (this.pendingRequest?.reason === 'reroute') return;
    this.cancelRequest();
    const abortController = new AbortController();
    this.pendingRequest = {...request, abortController};

    const origin = getRequestOrigin(this.leg, this.state, request);
    const result = await this.dependencies.fetchItinerary(
      {...this.assignment, ...origin, nowMs: this.getNowMs(), hours: this.hoursTracker.hours},
      abortController.signal,
    );
    if (abortController.signal.aborted) return;

    this.pendingRequest = null;
    if (result.failure?.isRefusal) this.handleRefusal(request);
    const notice = this.applyResult(result, request);
    if (origin.currentLegPolyline) this.showNotice(notice);
    this.dependencies.store.setState({failure: result.failure});
    this.updateForecast();
  }

  /** A refresh starts on the course, so its refusal means that the course itself is illegal or closed. */
  private handleRefusal({reason}: RouteRequest): void {
    const {store, speakAnnouncement} = this.dependencies;
    if (!store.getState().failure?.isRefusal) speakAnnouncement({type: 'refused'});
    if (reason !== 'refresh') return;
    this.leg = null;
    this.refusedStopId = this.assignment.openStops[0]?.id ?? null;
  }

  private applyResult({itinerary, timeSavedMin}: ItineraryResult, request: RouteRequest): Notice | null {
    if (!itinerary) return null;
    this.refusedStopId = null;
    const {leg} = this;
    const newLeg = activateLeg({itinerary, legIndex: 0, offsetM: 0});
    const isRefresh = leg !== null && request.reason === 'refresh';
    const mergedLeg = isRefresh ? mergeRefreshedLeg(leg, newLeg) : null;
    if (mergedLeg) {
      this.leg = mergedLeg;
    } else if (!leg || !isResponseOutdated(newLeg, this.state, request)) {
      this.leg = newLeg;
      this.state = switchCourse(newLeg.course, this.state, 0);
      if (isRefresh) return getRefreshNotice(leg, newLeg, timeSavedMin);
    } else if (isRefresh) {
      // The server may have left the course because it is illegal, so the next refresh must not wait.
      this.state = resetRequestThrottle(this.state);
    }
    return null;
  }

  private cancelRequest(): void {
    this.pendingRequest?.abortController.abort();
    this.pendingRequest = null;
  }

  private isLegCurrent(): boolean {
    const {openStops, profileKey} = this.assignment;
    const [nextStop] = openStops;
    return (
      !!this.leg && !!nextStop && findLegIndex(this.leg.itinerary, profileKey, nextStop) === this.leg.legIndex
    );
  }

  private selectLeg(current: ItineraryPosition | null): void {
    const {route, openStops, profileKey} = this.assignment;
    const [nextStop] = openStops;
    const position =
      nextStop &&
      nextStop.id !== this.refusedStopId &&
      findCachedPosition({current, plan: route.plan}, profileKey, nextStop);
    this.leg = position ? activateLeg(position) : null;
    if (position && this.leg) this.state = switchCourse(this.leg.course, this.state, position.offsetM);
  }

  private updateForecast(): void {
    const {leg, state} = this;
    const {route, openStops} = this.assignment;
    const nowMs = this.getNowMs();
    const hours = this.hoursTracker.hours ?? getDriverHours(route.drivenMin);
    const forecast = leg && calculateForecast(leg, {offsetM: state.offsetM, openStops, hours, nowMs});
    this.forecastTimeMs = nowMs;
    this.dependencies.store.setState({leg, state, nowMs, hours, forecast});
    if (forecast && state.lastFix) this.dependencies.reportEtas(forecast.etas);
    this.saveSession(true);
  }

  private showNotice(notice: Notice | null): void {
    if (!notice) return;
    const {store, speakAnnouncement} = this.dependencies;
    store.setState({notice});
    speakAnnouncement(notice);
    clearTimeout(this.noticeTimer);
    this.noticeTimer = setTimeout(() => store.setState({notice: null}), NOTICE_DURATION_MS);
  }

  private saveSession(isRunning: boolean): void {
    const routeId = this.assignment.route.id;
    const hoursLog = this.hoursTracker.log;
    this.dependencies.saveSession({
      routeId,
      isRunning,
      savedAtMs: this.getNowMs(),
      hoursLog,
      position: this.getPosition(),
      refusedStopId: this.refusedStopId,
    });
  }

  private getPosition(): ItineraryPosition | null {
    return (
      this.leg && {itinerary: this.leg.itinerary, legIndex: this.leg.legIndex, offsetM: this.state.offsetM}
    );
  }

  private getNowMs(): number {
    return this.dependencies.services.clock.getNow().getTime();
  }
}
