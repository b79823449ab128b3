import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '../contexts/AppContext';
import { EMPTY_DOCUMENT, type TerminationCalculation } from '../documents';
import { PickError, type Photo, type PickErrorCode } from '../services/documentFiles/documentFiles';
import { useAppNavigation } from './useAppNavigation';

interface DocumentSources {
  errorCode: PickErrorCode | null;
  takePhoto: () => void;
  choosePhoto: () => void;
  choosePdf: () => void;
  typeValues: () => void;
}

/** The four ways to begin a check. Each opens the screen that follows it. */
export function useDocumentSources(calculation?: TerminationCalculation): DocumentSources {
  const { documentFiles } = useServices();
  const navigation = useAppNavigation();
  const [errorCode, setErrorCode] = useState<PickErrorCode | null>(null);
  const isPickingRef = useRef(false);

  // Coming back from the crop abandons its photo.
  useFocusEffect(useCallback(() => documentFiles.deleteCopies(), [documentFiles]));

  async function pickFile<File>(
    pick: () => Promise<File | null>,
    open: (file: File) => void,
  ): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    setErrorCode(null);
    try {
      const file = await pick();
      if (file !== null) open(file);
    } catch (error) {
      documentFiles.deleteCopies();
      setErrorCode(error instanceof PickError ? error.code : 'pickerFailed');
    } finally {
      isPickingRef.current = false;
    }
  }

  const openCrop = (photo: Photo): void =>
    navigation.navigate('DocumentCrop', { calculation, photo });
  const openReading = (uri: string): void =>
    navigation.navigate('DocumentReading', { calculation, file: { source: 'pdf', uri } });

  return {
    errorCode,
    takePhoto: () => void pickFile(documentFiles.takePhoto, openCrop),
    choosePhoto: () => void pickFile(documentFiles.choosePhoto, openCrop),
    choosePdf: () => void pickFile(documentFiles.choosePdf, openReading),
    typeValues: () =>
      navigation.navigate('DocumentReview', {
        calculation,
        source: 'manual',
        document: EMPTY_DOCUMENT,
      }),
  };
}
