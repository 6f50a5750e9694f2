import clearIcon from '@iconify-icons/mdi/close-circle';
import magnifyIcon from '@iconify-icons/mdi/magnify';

import { FramedInput } from './framed-input';
import type { FramedInputProps } from './framed-input';

interface SearchFieldProps extends FramedInputProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { placeholder, value, onChangeText } = props;
  const clearAction = { icon: clearIcon, label: 'Clear search', onPress: () => onChangeText('') };

  return (
    <FramedInput
      role="searchbox"
      aria-label={placeholder}
      icon={magnifyIcon}
      action={value ? clearAction : undefined}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
