import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/spacing';
import type { LegalLink } from '../../explanation';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { Tag } from '../layouts/Tag';

/** Legal references, each of which opens its official page. */
export function LegalLinks({ links }: { links: LegalLink[] }): ReactElement {
  const { t } = useTranslation('result');
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      {links.map(({ label, url }) => (
        <Pressable
          key={label}
          role="link"
          accessibilityHint={t('opensOfficialPage')}
          onPress={() => openUrl(url)}
          style={({ pressed }) => [styles.link, pressed && styles.pressed]}
        >
          <Tag icon="scale-balance" label={label} style={styles.tag} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  link: { maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  tag: { minHeight: MIN_TOUCH_SIZE - SPACING.md },
  pressed: { opacity: 0.6 },
});
