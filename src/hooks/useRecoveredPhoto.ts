import { useEffect } from 'react';

import { useServices } from '../contexts/AppContext';
import { useAppNavigation } from './useAppNavigation';

/** Resumes a check whose photo was being taken when Android killed the app. Use it once per launch. */
export function useRecoveredPhoto(): void {
  const { documentFiles } = useServices();
  const navigation = useAppNavigation();
  useEffect(() => {
    void documentFiles.recoverPhoto().then((photo) => {
      if (photo === null) return;
      // The calculation did not survive, so the check continues from the document.
      navigation.navigate('DocumentSource', {});
      navigation.navigate('DocumentCrop', { photo });
    });
  }, [documentFiles, navigation]);
}
