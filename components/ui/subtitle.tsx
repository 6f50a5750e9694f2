import { Text } from './text';

interface SubtitleProps {
  text: string | undefined;
  numberOfLines?: number;
}

/** The secondary line under a title. It renders nothing without `text`. */
export function Subtitle({ text, numberOfLines }: SubtitleProps) {
  if (text === undefined) return null;

  return (
    <Text variant="small" color="textSecondary" numberOfLines={numberOfLines}>
      {text}
    </Text>
  );
}
