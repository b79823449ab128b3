import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../components/layouts/ActionBar';
import { ActionButton } from '../components/layouts/ActionButton';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { ScrollContent } from '../components/layouts/ScrollContent';
import { AppBar } from '../components/navigation/AppBar';
import { ProBenefits } from '../components/pro/ProBenefits';
import { ProHero } from '../components/pro/ProHero';
import { PurchaseActions } from '../components/pro/PurchaseActions';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsPro } from '../hooks/useIsPro';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';

export function ProScreen(): ReactElement {
  const { t } = useTranslation('pro');
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const [wasProOnOpen] = useState(isPro);
  const ownership = wasProOnOpen ? 'owned' : 'unlocked';
  useVoiceOverAnnouncement(isPro && !wasProOnOpen ? t('unlocked.title') : undefined);

  return (
    <ScreenLayout
      appBar={<AppBar leading="close" />}
      footer={
        <ActionBar>
          {isPro ? (
            <ActionButton label={t('continue')} onPress={() => navigation.goBack()} />
          ) : (
            <PurchaseActions />
          )}
        </ActionBar>
      }
    >
      <ScrollContent
        hero={
          <ProHero
            title={isPro ? t(`${ownership}.title`) : t('title')}
            text={isPro ? t(`${ownership}.text`) : t('tagline')}
          />
        }
      >
        <ProBenefits isOwned={isPro} />
      </ScrollContent>
    </ScreenLayout>
  );
}
