import type {PhotoSubject} from '@/shared/services/camera';
import {simulatorStore} from '../simulator/simulatorStore';
import {drawBlurredInvoice, drawCmrNote, drawDeliveryNote, drawInvoice} from './documentPictures';
import {GOODS_PICTURES} from './goodsPictures';

export interface SampleImage {
  name: string;
  url: string;
}

export function createSvgUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** The dates in a document follow the simulator's clock. */
function createDocumentSample(name: string, drawDocument: (nowMs: number) => string): SampleImage {
  return {
    name,
    get url() {
      return createSvgUrl(drawDocument(Date.now() + simulatorStore.getState().clockOffsetMs));
    },
  };
}

/** What the preview's camera and gallery offer besides an image file. */
export const SAMPLE_IMAGES: Record<PhotoSubject, SampleImage[]> = {
  document: [
    createDocumentSample('Invoice', drawInvoice),
    createDocumentSample('Lieferschein', drawDeliveryNote),
    createDocumentSample('CMR', drawCmrNote),
    createDocumentSample('Blurred', drawBlurredInvoice),
  ],
  goods: [
    {name: 'Cartons', url: createSvgUrl(GOODS_PICTURES.cartons)},
    {name: 'Drums', url: createSvgUrl(GOODS_PICTURES.drums)},
    {name: 'Label', url: createSvgUrl(GOODS_PICTURES.label)},
  ],
};
