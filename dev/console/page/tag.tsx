import { TONES } from '@/constants/tokens';
import type { Tone } from '@/constants/tokens';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { background, foreground } = TONES[tone];
  const style = { background: `var(--${background})`, color: `var(--${foreground})` };
  return (
    <span className="tag" style={style}>
      {label}
    </span>
  );
}
