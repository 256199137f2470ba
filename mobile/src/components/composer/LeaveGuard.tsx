import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

/** For an edit, which has no draft: leaves once `saved`, and asks before leaving changes behind. */
export function LeaveGuard({ changed, saved }: { changed: boolean; saved: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(changed && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  return (
    leaving && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
