import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../layouts/AppText';

const TITLE_MAX_FONT_SCALE = 1.4;

export function StepHeading({ title, hint }: { title: string; hint: string }): ReactElement {
  return (
    <View>
      <AppText
        variant="headlineSmall"
        color="primary"
        role="heading"
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText color="secondaryText">{hint}</AppText>
    </View>
  );
}
