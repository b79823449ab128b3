import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/layouts/AppText';
import { Disclaimer } from '../components/layouts/Disclaimer';
import { Notice } from '../components/layouts/Notice';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { SummaryCard } from '../components/layouts/SummaryCard';
import { AppBar } from '../components/navigation/AppBar';
import { WayToLeaveCard } from '../components/planning/WayToLeaveCard';
import type { ScreenProps } from '../constants/routes';
import { compareWaysToLeave, summarizeWaysToLeave } from '../engine';
import { formatMoney } from '../explanation';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCalculate } from '../hooks/useCalculate';
import { useCurrentDate } from '../hooks/useCurrentDate';

export function WaysToLeaveScreen({ route }: ScreenProps<'WaysToLeave'>): ReactElement {
  const { input, warnings } = route.params;
  const { t } = useTranslation('planning');
  const navigation = useAppNavigation();
  const calculate = useCalculate();
  const currentDate = useCurrentDate();
  const ways = useMemo(() => compareWaysToLeave(input, currentDate), [input, currentDate]);
  const { agreementLoss, largestTotal } = summarizeWaysToLeave(ways);
  return (
    <ScreenLayout appBar={<AppBar title={t('ways.title')} />}>
      <ScrollContent>
        <SummaryCard
          overline={t('ways.overline')}
          headline={t('ways.loss', { amount: formatMoney(agreementLoss) })}
        >
          <AppText color="onHeader">{t('ways.lossDescription')}</AppText>
        </SummaryCard>
        {ways.map((way) => (
          <WayToLeaveCard
            key={way.reason}
            way={way}
            largestTotal={largestTotal}
            onPress={() => navigation.navigate('Result', { calculation: calculate(way.input) })}
          />
        ))}
        {warnings.map((warning) => (
          <Notice key={warning} tone="warning" text={warning} />
        ))}
        <Notice tone="info" text={t('ways.assumptions')} />
        <Disclaimer />
      </ScrollContent>
    </ScreenLayout>
  );
}
