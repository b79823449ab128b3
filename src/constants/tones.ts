import type { IconName } from './icons';
import type { Palette } from './palette';

export type Tone = 'info' | 'success' | 'warning' | 'error';

interface ToneStyle {
  foreground: keyof Palette;
  background: keyof Palette;
  icon: IconName;
}

/** Each tone has an icon, so that a status never rests on color alone. */
export const TONE_STYLES: Record<Tone, ToneStyle> = {
  info: {
    foreground: 'onPrimaryContainer',
    background: 'primaryContainer',
    icon: 'information-outline',
  },
  success: { foreground: 'success', background: 'successContainer', icon: 'check-circle' },
  warning: { foreground: 'warning', background: 'warningContainer', icon: 'alert-outline' },
  error: { foreground: 'error', background: 'errorContainer', icon: 'alert-circle-outline' },
};
