import { useTranslation } from 'react-i18next';
import { Confirmation } from '../common/Confirmation';
import { Sheet } from '../common/Sheet';

export function DiscardSheet({ onDiscard, onClose }: { onDiscard(): unknown; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('composer.discardTitle')} onClose={onClose}>
      <Confirmation
        message={t('composer.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={onDiscard}
        onClose={onClose}
      />
    </Sheet>
  );
}
