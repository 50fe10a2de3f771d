import {z} from 'zod';
import {getLastItem} from '@domain/arrays';
import {interpolatePoint, projectOntoSegment, type LatLon} from '@domain/geometry';
import type {RoadClass, RoadSegment} from '../routing/roadSegment';

export const pointSchema = z
  .tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])
  .transform(([lat, lon]): LatLon => ({lat, lon}));

const roadClassSchema: z.ZodType<RoadClass> = z.enum(['motorway', 'trunk', 'primary', 'secondary']);

/** Parses an OpenStreetMap tag written as `key=value`. */
export const tagSchema = z
  .string()
  .transform(tag => tag.split('='))
  .pipe(z.tuple([z.string(), z.string()]));

/** A segment matches when it meets every stated condition. Rules with the same `id` are alternatives. */
export const roadRuleSchema = z.strictObject({
  id: z.string(),
  classes: z.array(roadClassSchema).optional(),
  /** A regular expression for one whole entry of the semicolon-separated `ref` tag. */
  ref: z
    .string()
    .transform(pattern => new RegExp(`(?:^|;) ?(?:${pattern})(?:;|$)`))
    .optional(),
  anyTag: z.array(tagSchema).optional(),
  /** The rectangle around the axis between `from` and `to`. */
  corridor: z
    .strictObject({from: pointSchema, to: pointSchema, halfWidthM: z.number().positive()})
    .optional(),
  polygon: z.array(pointSchema).min(3).optional(),
});

export type RoadRule = z.output<typeof roadRuleSchema>;
type Corridor = NonNullable<RoadRule['corridor']>;

export function hasAnyTag(segment: RoadSegment, tags: readonly (readonly [string, string])[]): boolean {
  return tags.some(([key, value]) => segment.tags[key] === value);
}

function isInCorridor(point: LatLon, {from, to, halfWidthM}: Corridor): boolean {
  const {fraction, distanceM} = projectOntoSegment(point, from, to);
  return fraction > 0 && fraction < 1 && distanceM <= halfWidthM;
}

/** Casts a ray eastwards: an odd number of crossed edges means inside. */
function isInPolygon({lat, lon}: LatLon, polygon: readonly LatLon[]): boolean {
  let isInside = false;
  let start = getLastItem(polygon);
  for (const end of polygon) {
    if (start.lat > lat !== end.lat > lat) {
      const crossing = interpolatePoint(start, end, (lat - start.lat) / (end.lat - start.lat));
      if (crossing.lon > lon) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

function getMidpoint(segment: RoadSegment): LatLon {
  return interpolatePoint(segment.start, segment.end, 0.5);
}

function matchesClassAndRef(segment: RoadSegment, {classes, ref}: RoadRule): boolean {
  return (!classes || classes.includes(segment.roadClass)) && (!ref || ref.test(segment.tags.ref ?? ''));
}

function matchesTagsAndPosition(segment: RoadSegment, {anyTag, corridor, polygon}: RoadRule): boolean {
  return (
    (!anyTag || hasAnyTag(segment, anyTag)) &&
    (!corridor || isInCorridor(getMidpoint(segment), corridor)) &&
    (!polygon || isInPolygon(getMidpoint(segment), polygon))
  );
}

/** Returns a function that finds a segment's first matching rule, so specific rules precede general ones. */
export function createRoadMatcher<Rule extends RoadRule>(
  rules: readonly Rule[],
): (segment: RoadSegment) => Rule | undefined {
  let previous: RoadSegment | undefined;
  let candidates: Rule[] = [];
  return segment => {
    // Consecutive segments mostly lie on one road, so the regular expressions rarely run.
    if (segment.roadClass !== previous?.roadClass || segment.tags.ref !== previous.tags.ref) {
      candidates = rules.filter(rule => matchesClassAndRef(segment, rule));
    }
    previous = segment;
    return candidates.find(rule => matchesTagsAndPosition(segment, rule));
  };
}

/** Omitted `roadIds` stand for every road. */
export function includesRoad(roadIds: readonly string[] | undefined, road: RoadRule | undefined): boolean {
  return !roadIds || (road !== undefined && roadIds.includes(road.id));
}

/** Adds an issue for each road ID in `referrers` that `roads` does not define. */
export function validateRoadIds(
  roads: readonly RoadRule[],
  referrers: readonly {roads?: string[]}[],
  context: z.RefinementCtx,
): void {
  for (const roadId of referrers.flatMap(referrer => referrer.roads ?? [])) {
    if (!roads.some(road => road.id === roadId)) context.addIssue(`roads has no rule with id "${roadId}"`);
  }
}
