import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorCard } from '../components/home/CalculatorCard';
import { DocumentCard } from '../components/home/DocumentCard';
import { AppText } from '../components/layouts/AppText';
import { HeroHeader } from '../components/layouts/HeroHeader';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { WrappingRow } from '../components/layouts/WrappingRow';
import { AppBar } from '../components/navigation/AppBar';
import { FreeUserAd } from '../components/pro/FreeUserAd';
import type { CalculatorType } from '../engine';

const CARD_ROWS: CalculatorType[][] = [
  ['termination', 'unemployment'],
  ['net', 'vacation'],
  ['thirteenth', 'overtime'],
];

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout appBar={<AppBar leading="menu" title={t('appName')} />} footer={<FreeUserAd />}>
      <ScrollContent
        hero={
          <HeroHeader>
            <AppText variant="headlineMedium" color="onHeader" role="heading">
              {t('home.headline')}
            </AppText>
            <AppText variant="bodyLarge" color="onHeader">
              {t('home.subheadline')}
            </AppText>
          </HeroHeader>
        }
      >
        {CARD_ROWS.map((types) => (
          <WrappingRow key={types.join()} minChildWidth={132}>
            {types.map((type) => (
              <CalculatorCard key={type} type={type} />
            ))}
          </WrappingRow>
        ))}
        <DocumentCard />
      </ScrollContent>
    </ScreenLayout>
  );
}
