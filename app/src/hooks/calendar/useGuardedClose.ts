import {useConfirmDiscard} from '@/hooks/useLeaveGuard';

/** Closes a sheet, but not while it sends, and not without asking if input would be lost. */
export function useGuardedClose(
  {isDirty, isSubmitting}: {isDirty: boolean; isSubmitting: boolean},
  onClose: () => void,
): () => void {
  const confirmDiscard = useConfirmDiscard();
  async function close(): Promise<void> {
    if (isSubmitting) return;
    if (!isDirty || (await confirmDiscard())) onClose();
  }
  return () => void close();
}
