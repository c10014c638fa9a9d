import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet } from '../../components';
import { ConflictItem } from './ConflictItem';
import { ConnectionBanner } from './ConnectionBanner';
import { RejectedEditItem } from './RejectedEditItem';
import { usePendingChanges } from './usePendingChanges';

/** Reports the offline state, and the conflicts and rejected edits that await the user. */
export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const { pendingCount, reviewCount, rejectedEdits, conflicts } = usePendingChanges();
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing && reviewCount === 0) {
    setIsReviewing(false);
  }

  return (
    <>
      <ConnectionBanner pendingCount={pendingCount} />
      {reviewCount > 0 && (
        <Banner
          tone="error"
          icon={TriangleAlert}
          message={t('pendingChanges.needsReview', { count: reviewCount })}
          action={{ label: t('pendingChanges.review'), onPress: () => setIsReviewing(true) }}
        />
      )}
      <BottomSheet
        isOpen={isReviewing}
        onClose={() => setIsReviewing(false)}
        title={t('pendingChanges.title')}
      >
        {conflicts.map(notice => (
          <ConflictItem key={notice.edit.entity.versionId} notice={notice} />
        ))}
        {rejectedEdits.map(edit => (
          <RejectedEditItem key={edit.entity.versionId} edit={edit} />
        ))}
      </BottomSheet>
    </>
  );
}
