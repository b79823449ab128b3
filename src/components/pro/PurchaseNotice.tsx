import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/tones';
import type { UnsuccessfulStatus } from '../../hooks/usePurchaseRequest';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Notice } from '../layouts/Notice';

const NOTICE_STYLES: Record<UnsuccessfulStatus, { tone: Tone; icon?: IconName }> = {
  cancelled: { tone: 'info' },
  notOwned: { tone: 'info', icon: 'account-search-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  offline: { tone: 'warning', icon: 'wifi-off' },
  error: { tone: 'error' },
};

export function PurchaseNotice({ status }: { status: UnsuccessfulStatus }): ReactElement {
  const { t } = useTranslation('pro');
  const title = t(`outcomes.${status}.title`);
  useVoiceOverAnnouncement(title);
  return <Notice {...NOTICE_STYLES[status]} title={title} text={t(`outcomes.${status}.text`)} />;
}
