import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatTableVersion } from '../../explanation';
import { useLanguage } from '../../hooks/useLanguage';
import { AppText } from './AppText';

/** Closes a screen of amounts by saying that they are an estimate. */
export function Disclaimer({ tableVersion }: { tableVersion?: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <AppText variant="bodySmall" color="secondaryText" style={styles.text}>
      {t('disclaimer')}
      {tableVersion !== undefined && `\n${formatTableVersion(tableVersion, language)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
