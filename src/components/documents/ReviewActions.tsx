import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { isReadingDoubtful, type LineMapping } from '../../documents';
import { isValueInvalid, type EditableDocument } from '../../hooks/useEditableDocument';
import { ActionButton } from '../layouts/ActionButton';
import { ButtonRow } from '../layouts/ButtonRow';
import { ConfirmDialog } from '../modals/ConfirmDialog';
import { MappingSheet } from './MappingSheet';

interface ReviewActionsProps {
  editor: EditableDocument;
  submitLabel: string;
  onAddLine: (mapping: LineMapping) => void;
  onSubmit: () => void;
}

/** The footer of the edit table. It asks before submitting lines that the totals contradict. */
export function ReviewActions({
  editor,
  submitLabel,
  onAddLine,
  onSubmit,
}: ReviewActionsProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const [openModal, setOpenModal] = useState<'mapping' | 'doubtful' | null>(null);
  const { lines, document } = editor;
  const canSubmit =
    document.lines.some(({ value }) => value !== null) && !lines.some(isValueInvalid);

  function showModal(modal: typeof openModal): void {
    Keyboard.dismiss();
    setOpenModal(modal);
  }

  function submitLines(): void {
    showModal(null);
    onSubmit();
  }

  return (
    <>
      <ButtonRow>
        <ActionButton
          mode="outlined"
          icon="plus"
          label={t('review.addLine')}
          onPress={() => showModal('mapping')}
        />
        <ActionButton
          label={submitLabel}
          isDisabled={!canSubmit}
          onPress={isReadingDoubtful(document) ? () => showModal('doubtful') : submitLines}
        />
      </ButtonRow>
      {openModal === 'mapping' && (
        <MappingSheet
          title={t('review.addTitle')}
          onSelect={onAddLine}
          onDismiss={() => setOpenModal(null)}
        />
      )}
      {openModal === 'doubtful' && (
        <ConfirmDialog
          title={t('review.doubtful.title')}
          description={t('review.doubtful.description')}
          confirmLabel={t('review.doubtful.confirm')}
          onConfirm={submitLines}
          onDismiss={() => setOpenModal(null)}
        />
      )}
    </>
  );
}
