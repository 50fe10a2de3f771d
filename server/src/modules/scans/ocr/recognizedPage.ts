/** Pixels from the top left of the upright page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** `bottom` is the baseline. */
export interface Word extends Box {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface RecognizedPage {
  words: Word[];
  /** The text of each decoded symbol. */
  barcodes: string[];
}

export function getCenterY({top, bottom}: Box): number {
  return (top + bottom) / 2;
}
