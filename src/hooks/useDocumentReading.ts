import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../contexts/AppContext';
import {
  readPickedFile,
  type PickedFile,
  type ReadOutcome,
} from '../services/documentFiles/readPickedFile';

/** Reads `file` while the component is mounted, and returns the completed fraction. */
export function useDocumentReading(
  file: PickedFile,
  onRead: (outcome: ReadOutcome) => void,
): number {
  const services = useServices();
  const [fraction, setFraction] = useState(0);
  const finishReading = useEffectEvent(onRead);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void readPickedFile(file, services, { signal, onProgress: setFraction }).then((outcome) => {
      if (!signal.aborted) finishReading(outcome);
    });
    return () => controller.abort();
  }, [file, services]);

  return fraction;
}
