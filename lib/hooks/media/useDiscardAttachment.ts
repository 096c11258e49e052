import { useUserSession } from '@/contexts/RuntimeContext';
import type { Attachment } from '@/domain/media/media';

export function useDiscardAttachment(): (attachment: Attachment) => void {
  const { context, services } = useUserSession();
  return (attachment) =>
    void services.uploads.discardAttachment(attachment).catch(context.errorReporter.reportError);
}
