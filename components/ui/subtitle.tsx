import { Text } from './text';

/** The secondary line under a title. It renders nothing without `text`. */
export function Subtitle({ text }: { text: string | undefined }) {
  if (text === undefined) return null;

  return (
    <Text variant="small" color="textSecondary">
      {text}
    </Text>
  );
}
