import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHistoryErrorText } from '../../hooks/useHistoryErrorText';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { FieldMessage } from '../forms/FieldMessage';
import { LabeledInput } from '../forms/LabeledInput';
import { ActionButton } from '../layouts/ActionButton';
import { AppDialog } from '../modals/AppDialog';

const MAX_LABEL_LENGTH = 60;

interface LabelDialogProps {
  title: string;
  initialLabel: string;
  /** When it rejects, the dialog stays open with the typed label and says why. */
  onSubmit: (label: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the label of a History entry. */
export function LabelDialog({
  title,
  initialLabel,
  onSubmit,
  onClose,
}: LabelDialogProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  const getErrorText = useHistoryErrorText();
  const [label, setLabel] = useState(initialLabel);
  const [errorText, setErrorText] = useState<string>();
  const isEmpty = label.trim() === '';
  useVoiceOverAnnouncement(errorText);

  function changeLabel(text: string): void {
    setLabel(text);
    setErrorText(undefined);
  }

  function submitLabel(): void {
    if (isEmpty) {
      setErrorText(t('label.required'));
      return;
    }
    onSubmit(label.trim()).then(onClose, (error) => setErrorText(getErrorText(error)));
  }

  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton mode="text" label={t('common:cancel')} onPress={onClose} />
          <ActionButton mode="text" label={t('save.action')} onPress={submitLabel} />
        </>
      }
    >
      <View>
        <LabeledInput
          label={t('label.field')}
          value={label}
          error={isEmpty && errorText !== undefined}
          maxLength={MAX_LABEL_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
          background="surface"
          onChangeText={changeLabel}
          onSubmitEditing={submitLabel}
        />
        <FieldMessage error={errorText} />
      </View>
    </AppDialog>
  );
}
