import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalcResult } from '../../explanation';
import { AppText } from '../layouts/AppText';
import { DisclosureRow } from '../layouts/DisclosureRow';
import { FlatCard } from '../layouts/FlatCard';
import { LabeledAmount } from '../layouts/LabeledAmount';

export function InputSummary({ inputs }: { inputs: CalcResult['inputSummary'] }): ReactElement {
  const { t } = useTranslation('result');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <DisclosureRow
        title={t('inputs')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <FlatCard isPadded>
          {inputs.map(({ label, value }) => (
            <View key={label} accessible>
              <LabeledAmount
                label={<AppText color="secondaryText">{label}</AppText>}
                amount={<AppText variant="titleSmall">{value}</AppText>}
              />
            </View>
          ))}
        </FlatCard>
      )}
    </>
  );
}
