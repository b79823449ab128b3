import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DOCUMENT_SECTIONS, getLineLabel } from '../../documents';
import type { EditableDocument, EditableLine } from '../../hooks/useEditableDocument';
import { useMappingLabel } from '../../hooks/useMappingLabel';
import { useSnackbar } from '../../hooks/useSnackbar';
import { SectionTitle } from '../layouts/SectionTitle';
import { RowList } from '../lists/RowList';
import { LineRow } from './LineRow';
import { MappingSheet } from './MappingSheet';

interface LineTableProps {
  editor: EditableDocument;
  /** Whether a line that appears at the end takes the focus. */
  shouldFocusNewLine: boolean;
  /** Called when a value gains or loses the focus. */
  onChangeFocus: (isFocused: boolean) => void;
}

/** The edit table: earnings, then deductions. */
export function LineTable({
  editor,
  shouldFocusNewLine,
  onChangeFocus,
}: LineTableProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const showSnackbar = useSnackbar();
  const getMappingLabel = useMappingLabel();
  const [selectedLine, setSelectedLine] = useState<EditableLine | null>(null);

  function openSheet(line: EditableLine): void {
    Keyboard.dismiss();
    setSelectedLine(line);
  }

  function removeLine(line: EditableLine): void {
    editor.removeLine(line.id);
    showSnackbar({
      text: t('review.lineRemoved'),
      action: { label: t('undo'), onPress: () => editor.restoreLine(line) },
    });
  }

  return (
    <>
      {DOCUMENT_SECTIONS.map((section) => {
        const lines = editor.lines.filter((line) => line.section === section);
        return (
          lines.length > 0 && (
            <Fragment key={section}>
              <SectionTitle>{t(`sections.${section}`)}</SectionTitle>
              <RowList>
                {lines.map((line) => (
                  <LineRow
                    key={line.id}
                    line={line}
                    shouldFocus={shouldFocusNewLine && line === editor.lines.at(-1)}
                    onChangeValue={(valueText) => editor.changeValue(line, valueText)}
                    onChangeFocus={onChangeFocus}
                    onPressMapping={() => openSheet(line)}
                  />
                ))}
              </RowList>
            </Fragment>
          )
        );
      })}
      {selectedLine && (
        <MappingSheet
          title={getLineLabel(selectedLine.rawText) || getMappingLabel(selectedLine)}
          selectedMapping={selectedLine}
          onSelect={(mapping) => editor.changeMapping(selectedLine.id, mapping)}
          onRemove={() => removeLine(selectedLine)}
          onDismiss={() => setSelectedLine(null)}
        />
      )}
    </>
  );
}
