import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/spacing';
import { getLineLabel } from '../../documents';
import { normalizeMoneyText } from '../../forms/moneyText';
import { isValueInvalid, isValueUnread, type EditableLine } from '../../hooks/useEditableDocument';
import { useMappingLabel } from '../../hooks/useMappingLabel';
import { useMoneyMask } from '../../hooks/useMoneyMask';
import { FieldMessage } from '../forms/FieldMessage';
import { OutlinedInput } from '../forms/OutlinedInput';
import { AppText } from '../layouts/AppText';
import { Tag } from '../layouts/Tag';

/** Widths at the default text size. */
const LABEL_WIDTH = 120;
const INPUT_WIDTH = 124;
const WIDE_INPUT_WIDTH = 160;
const LONG_AMOUNT = 'R$ 100.000,00';

interface LineRowProps {
  line: EditableLine;
  shouldFocus: boolean;
  onChangeValue: (valueText: string) => void;
  onChangeFocus: (isFocused: boolean) => void;
  onPressMapping: () => void;
}

/** One line of the edit table: its label, its item and its value. */
export function LineRow({
  line,
  shouldFocus,
  onChangeValue,
  onChangeFocus,
  onPressMapping,
}: LineRowProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  const { fontScale } = useWindowDimensions();
  const maskText = useMoneyMask(line.valueText);
  const itemLabel = useMappingLabel()(line);
  const readLabel = getLineLabel(line.rawText);
  const error = isValueInvalid(line) ? t('review.invalidValue') : undefined;
  const message = isValueUnread(line)
    ? t(line.hasReadValue ? 'review.missingValue' : 'review.unreadable')
    : error;
  const inputWidth = line.valueText.length < LONG_AMOUNT.length ? INPUT_WIDTH : WIDE_INPUT_WIDTH;

  function handleBlur(): void {
    const normalizedText = normalizeMoneyText(line.valueText);
    if (normalizedText !== line.valueText) onChangeValue(normalizedText);
    onChangeFocus(false);
  }

  return (
    <View style={styles.row}>
      <View style={styles.columns}>
        <TouchableRipple
          borderless
          role="button"
          aria-label={readLabel ? `${readLabel}: ${itemLabel}` : itemLabel}
          accessibilityHint={t('review.mappingHint')}
          onPress={onPressMapping}
          style={[styles.mapping, { flexBasis: LABEL_WIDTH * fontScale }]}
        >
          <View style={styles.labels}>
            {readLabel !== '' && (
              <AppText variant="bodySmall" color="secondaryText">
                {readLabel}
              </AppText>
            )}
            <Tag
              label={itemLabel}
              trailingIcon="menu-down"
              tone={line.mappedItemId ? 'info' : 'warning'}
            />
          </View>
        </TouchableRipple>
        <OutlinedInput
          aria-label={t('review.valueLabel', { line: readLabel || itemLabel })}
          accessibilityHint={message}
          value={line.valueText}
          placeholder="R$ 0,00"
          error={message !== undefined}
          autoFocus={shouldFocus}
          keyboardType="number-pad"
          returnKeyType="done"
          onChangeText={(text) => onChangeValue(maskText(text))}
          onFocus={() => onChangeFocus(true)}
          onBlur={handleBlur}
          style={[styles.input, { width: inputWidth * Math.max(fontScale, 1) }]}
          contentStyle={styles.inputText}
        />
      </View>
      <FieldMessage error={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  mapping: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.tag,
  },
  labels: { gap: SPACING.xs, padding: SPACING.xs },
  input: { height: MIN_TOUCH_SIZE, maxWidth: '100%' },
  inputText: { paddingLeft: SPACING.sm, paddingRight: SPACING.md, textAlign: 'right' },
});
