import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { DOCUMENT_SECTIONS, ITEM_IDS_BY_SECTION, type LineMapping } from '../../documents';
import { useMappingLabel } from '../../hooks/useMappingLabel';
import { ActionButton } from '../layouts/ActionButton';
import { SectionTitle } from '../layouts/SectionTitle';
import { AppBottomSheet } from '../modals/AppBottomSheet';
import { RadioRow } from '../modals/RadioRow';

interface MappingSheetProps {
  title: string;
  /** Absent for a new line. */
  selectedMapping?: LineMapping;
  onSelect: (mapping: LineMapping) => void;
  onRemove?: () => void;
  onDismiss: () => void;
}

/** Every item that a line can be, with the line's own section first. It closes on a choice. */
export function MappingSheet({
  title,
  selectedMapping,
  onSelect,
  onRemove,
  onDismiss,
}: MappingSheetProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const getMappingLabel = useMappingLabel();
  const sections =
    selectedMapping?.section === 'deduction' ? [...DOCUMENT_SECTIONS].reverse() : DOCUMENT_SECTIONS;
  return (
    <AppBottomSheet title={title} onDismiss={onDismiss}>
      {onRemove && (
        <View style={styles.inset}>
          <ActionButton
            mode="outlined"
            icon="trash-can-outline"
            label={t('review.removeLine')}
            onPress={() => {
              onDismiss();
              onRemove();
            }}
          />
        </View>
      )}
      {sections.map((section) => (
        <View key={section} role="radiogroup" aria-label={t(`sections.${section}`)}>
          <View style={styles.inset}>
            <SectionTitle>{t(`sections.${section}`)}</SectionTitle>
          </View>
          {[...ITEM_IDS_BY_SECTION[section], null].map((mappedItemId) => (
            <RadioRow
              key={mappedItemId}
              label={getMappingLabel({ mappedItemId, section })}
              isSelected={
                selectedMapping?.section === section &&
                selectedMapping.mappedItemId === mappedItemId
              }
              onPress={() => {
                onDismiss();
                onSelect({ mappedItemId, section });
              }}
            />
          ))}
        </View>
      ))}
    </AppBottomSheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
