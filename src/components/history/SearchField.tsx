import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/spacing';
import { useColorStyles } from '../../hooks/useColorStyles';
import { AppTextInput } from '../forms/AppTextInput';
import { AppIcon } from '../layouts/AppIcon';
import { AppIconButton } from '../layouts/AppIconButton';

const HEIGHT = 56;

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

/** Material's search bar. Paper's gives screen readers a disabled button and an invisible one. */
export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('history');
  const { fills } = useColorStyles();
  return (
    <View style={[styles.bar, fills.surface]}>
      <AppIcon name="magnify" />
      <AppTextInput
        role="searchbox"
        aria-label={t('search')}
        placeholder={t('search')}
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        style={styles.input}
      />
      {query !== '' && (
        <AppIconButton icon="close" label={t('clearSearch')} onPress={() => onChangeQuery('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: HEIGHT / 2,
  },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingLeft: SPACING.md, paddingRight: 0 },
});
