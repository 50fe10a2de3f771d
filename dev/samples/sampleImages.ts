import type {PhotoSubject} from '@/shared/services/camera';
import {GOODS_PICTURES} from './goodsPictures';

export interface SampleImage {
  name: string;
  url: string;
}

export function createSvgUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** What the preview's camera and gallery offer besides an image file. */
export const SAMPLE_IMAGES: Record<PhotoSubject, SampleImage[]> = {
  document: [],
  goods: [
    {name: 'Cartons', url: createSvgUrl(GOODS_PICTURES.cartons)},
    {name: 'Drums', url: createSvgUrl(GOODS_PICTURES.drums)},
    {name: 'Label', url: createSvgUrl(GOODS_PICTURES.label)},
  ],
};
