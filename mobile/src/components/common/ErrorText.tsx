import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

export function ErrorText({ message, testID }: { message?: string | null; testID?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="secondary" color="danger" testID={testID}>
      {message}
    </AppText>
  );
}
