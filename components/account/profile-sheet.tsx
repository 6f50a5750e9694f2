import { useFormik } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormSheet } from '@/components/ui/sheet/form-sheet';
import { getNameError } from '@/domain/account-input';
import { formatPhone, getPhoneError, parsePhone } from '@/domain/phone';
import type { User } from '@/domain/schemas/user';
import { useUpdateProfile } from '@/hooks/use-profile';
import { omitEmptyErrors } from '@/utils/form-errors';

import { NameField } from './name-field';
import { PhoneField } from './phone-field';

interface ProfileSheetProps {
  profile: User;
  onClose: () => void;
}

export function ProfileSheet({ profile, onClose }: ProfileSheetProps) {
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
    <FormSheet
      title="Your profile"
      subtitle={profile.email}
      form={form}
      mutation={update}
      submitLabel="Save profile"
      subject="your profile"
      onClose={onClose}
    >
      <NameField form={form} nextFieldRef={phoneRef} />
      <PhoneField
        ref={phoneRef}
        form={form}
        placeholder="Optional"
        hint="A restaurant calls this number if it has a question about your order"

        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
