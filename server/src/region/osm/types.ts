import type {LatLon} from '@domain/geometry';

export type Tags = Readonly<Record<string, string>>;

export interface OsmNode extends LatLon {
  id: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: Tags;
}

/** In the order of the format's `MemberType` enumeration. */
export const MEMBER_TYPES = ['node', 'way', 'relation'] as const;

export interface OsmMember {
  type: (typeof MEMBER_TYPES)[number];
  id: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: Tags;
}

export interface OsmData {
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}
