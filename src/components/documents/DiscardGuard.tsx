import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ConfirmDialog } from '../modals/ConfirmDialog';

/** Asks before the back arrow, Android's back button or the iOS edge swipe discards typed work. */
export function DiscardGuard({ isEdited }: { isEdited: boolean }): ReactElement | null {
  const { t } = useTranslation('documentCheck');
  const navigation = useAppNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEdited, ({ data }) => setLeaveAction(data.action));
  return (
    leaveAction && (
      <ConfirmDialog
        title={t('review.discard.title')}
        description={t('review.discard.description')}
        confirmLabel={t('review.discard.confirm')}
        onConfirm={() => {
          setLeaveAction(null);
          navigation.dispatch(leaveAction);
        }}
        onDismiss={() => setLeaveAction(null)}
      />
    )
  );
}
