import { useFormik } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { getNameError } from '@/domain/account-input';
import { formatPhone, getPhoneError, getPhoneMask, parsePhone } from '@/domain/phone';
import type { User } from '@/domain/schemas/user';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUpdateProfile } from '@/hooks/use-profile';
import { omitEmptyErrors } from '@/utils/form-errors';

import { NameField } from './name-field';

interface ProfileSheetProps {
  profile: User;
  onClose: () => void;
}

export function ProfileSheet({ profile, onClose }: ProfileSheetProps) {
  const isOnline = useIsOnline();
  const update = useUpdateProfile(profile);
  const phoneRef = useRef<TextInput>(null);

  const form = useFormik({
    initialValues: { name: profile.name, phone: formatPhone(profile.phone ?? '') },
    validate: ({ name, phone }) =>
      omitEmptyErrors({
        name: getNameError(name),
        phone: phone ? getPhoneError(phone) : undefined,
      }),
    onSubmit: ({ name, phone }) =>
      update.mutate(
        { name: name.trim(), phone: parsePhone(phone) ?? undefined },
        { onSuccess: onClose },
      ),
  });

  return (
    <Sheet
      isOpen
      title="Your profile"
      subtitle={profile.email}
      hasUnsavedInput={form.dirty}
      isBusy={update.isPending}
      onClose={onClose}
      footerReason={isOnline ? undefined : 'You’re offline. Reconnect to save your profile.'}
      footer={
        <Button
          label="Save profile"
          isLoading={update.isPending}
          isDisabled={!isOnline}
          onPress={form.submitForm}
        />
      }
    >
      <NameField
        form={form}
        enterKeyHint="next"
        onSubmitEditing={() => phoneRef.current?.focus()}
      />
      <FormField
        ref={phoneRef}
        form={form}
        name="phone"
        label="Phone"
        placeholder="Optional"
        hint="A restaurant calls this number if it has a question about your order"
        mask={getPhoneMask}
        autoComplete="tel"
        inputMode="tel"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      {update.isError && (
        <Banner
          tone="error"
          message="We couldn’t save your profile. Check your connection and try again."
        />
      )}
    </Sheet>
  );
}
