import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentCheckLayout } from '../components/documents/DocumentCheckLayout';
import { PhotoCropper } from '../components/documents/PhotoCropper';
import { StepHeading } from '../components/documents/StepHeading';
import { StepIndicator } from '../components/documents/StepIndicator';
import { ActionButton } from '../components/layouts/ActionButton';
import { ButtonRow } from '../components/layouts/ButtonRow';
import { ContentColumn } from '../components/layouts/ContentColumn';
import type { ScreenProps } from '../constants/routes';
import { SPACING } from '../constants/spacing';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { NO_EDIT, rotateEdit } from '../services/documentFiles/photoGeometry';

export function DocumentCropScreen({ route }: ScreenProps<'DocumentCrop'>): ReactElement {
  const { t } = useTranslation('documentCheck');
  const navigation = useAppNavigation();
  const { calculation, photo } = route.params;
  const [edit, setEdit] = useState(NO_EDIT);
  const readPhoto = (): void =>
    navigation.replace('DocumentReading', { calculation, file: { source: 'photo', photo, edit } });
  return (
    <DocumentCheckLayout
      actions={
        <ButtonRow>
          <ActionButton
            mode="outlined"
            icon="rotate-right"
            label={t('crop.rotate')}
            onPress={() => setEdit(rotateEdit)}
          />
          <ActionButton label={t('crop.read')} onPress={readPhoto} />
        </ButtonRow>
      }
    >
      <ContentColumn style={styles.heading}>
        <StepIndicator step="document" />
        <StepHeading title={t('crop.title')} hint={t('crop.hint')} />
      </ContentColumn>
      <PhotoCropper
        photo={photo}
        edit={edit}
        onChangeCrop={(update) =>
          setEdit((current) => ({ ...current, crop: update(current.crop) }))
        }
      />
    </DocumentCheckLayout>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.lg },
});
