import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Vibration} from 'react-native';
import {cleanBarcode, normalizeBarcode} from '@domain/barcode';
import {MAX_BARCODE_LENGTH} from '@domain/order';
import {useErrorMessage} from '@/shared/i18n/useErrorMessage';

export interface ScanFeedback {
  kind: 'matched' | 'added' | 'repeated' | 'refused';
  title: string;
  message: string;
  /** A choice that the user can make about this code. */
  action?: {label: string; run: () => Promise<ScanFeedback>};
}

export type ScanHandler = (barcode: string) => ScanFeedback | Promise<ScanFeedback>;

/** The camera reports a code in every frame. It counts again once it has been out of view for this long. */
const RESCAN_DELAY_MS = 1500;

/** Alternating pauses and pulses in milliseconds. iOS uses only the pauses. */
const VIBRATION_PATTERNS = {
  matched: [0, 60],
  added: [0, 60, 80, 60],
  repeated: [0, 20],
  refused: [0, 300, 120, 300, 120, 300],
};

export function useBarcodeScanner(onScan: ScanHandler) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [feedback, setFeedback] = useState<ScanFeedback | null>(null);
  const lastSeenTimesRef = useRef(new Map<string, number>());
  const lastTaskRef = useRef(Promise.resolve());

  const createRefusal = (message: string): ScanFeedback => ({
    kind: 'refused',
    title: t('scanner.notSaved'),
    message,
  });

  function showFeedback(result: ScanFeedback): void {
    setFeedback(result);
    Vibration.vibrate(VIBRATION_PATTERNS[result.kind]);
    AccessibilityInfo.announceForAccessibility(result.title);
  }

  /** Tasks run one after another, because a frame can hold several codes. */
  function runTask(task: () => ScanFeedback | Promise<ScanFeedback>): void {
    lastTaskRef.current = lastTaskRef.current
      .then(task)
      .catch((error: unknown) => createRefusal(getErrorMessage(error)))
      .then(showFeedback);
  }

  function submitText(text: string): void {
    const barcode = cleanBarcode(text);
    if (normalizeBarcode(barcode) === '') return;
    runTask(() =>
      barcode.length > MAX_BARCODE_LENGTH
        ? createRefusal(t('scanner.tooLong', {max: MAX_BARCODE_LENGTH}))
        : onScan(barcode),
    );
  }

  function handleFrame(texts: string[]): void {
    const nowMs = Date.now();
    for (const text of texts) {
      const lastSeenAtMs = lastSeenTimesRef.current.get(text) ?? 0;
      lastSeenTimesRef.current.set(text, nowMs);
      if (nowMs - lastSeenAtMs > RESCAN_DELAY_MS) submitText(text);
    }
  }

  return {feedback, handleFrame, submitText, runTask};
}
