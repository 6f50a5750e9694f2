import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';

import { Sheet } from './sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  /** The result of `useFormik`. */
  form: { dirty: boolean; handleSubmit: () => void };
  /** The mutation that submitting `form` starts. */
  mutation: { isPending: boolean; isError: boolean };
  submitLabel: string;
  /** What `mutation` saves, such as "this address". */
  subject: string;
  /** Why the server refused valid input. */
  refusalMessage?: string;
  onClose: () => void;
  children: ReactNode;
}

/** An open `Sheet` whose footer submits `form` and shows the offline and error states. */
export function FormSheet({
  form,
  mutation,
  submitLabel,
  subject,
  refusalMessage,
  ...sheetProps
}: FormSheetProps) {
  const isOnline = useIsOnline();

  return (
    <Sheet
      {...sheetProps}
      isOpen
      hasUnsavedInput={form.dirty}
      isBusy={mutation.isPending}
      footerReason={isOnline ? undefined : `You’re offline. Reconnect to save ${subject}.`}
      footer={
        <>
          {mutation.isError && isOnline && (
            <Banner
              tone="error"
              message={`We couldn’t save ${subject}. Check your connection and try again.`}
            />
          )}
          {refusalMessage !== undefined && <Banner tone="error" message={refusalMessage} />}
          <Button
            label={submitLabel}
            isLoading={mutation.isPending}
            isDisabled={!isOnline}
            onPress={form.handleSubmit}
          />
        </>
      }
    />
  );
}
