export const BRAND_COLOR = '#0088CE';

export const LIGHT_PALETTE = {
  primary: '#0073B1',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D6E4FF',
  onPrimaryContainer: '#001955',
  /** The app bar, the drawer and the summary card. */
  header: '#0073B1',
  onHeader: '#FFFFFF',
  headerDivider: 'rgba(255, 255, 255, 0.32)',
  background: '#F4F7FB',
  surface: '#FFFFFF',
  divider: '#D9E1EA',
  outline: '#6F7F8E',
  text: '#16202A',
  secondaryText: '#526170',
  success: '#1B6E3C',
  successContainer: '#DDF3E4',
  error: '#B00020',
  onError: '#FFFFFF',
  errorContainer: '#FDE7EA',
  warning: '#7A4F00',
  warningContainer: '#FFF0CF',
  /** Android draws it opaque over the selected text, unless it has its own alpha. */
  textSelection: 'rgba(0, 115, 177, 0.54)',
  backdrop: 'rgba(15, 21, 27, 0.5)',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  primary: '#8CCDFF',
  onPrimary: '#00344F',
  primaryContainer: '#17466A',
  onPrimaryContainer: '#D6E4FF',
  header: '#0B3550',
  onHeader: '#FFFFFF',
  headerDivider: 'rgba(255, 255, 255, 0.2)',
  background: '#0F151B',
  surface: '#1A232C',
  divider: '#2E3B47',
  outline: '#7C8B99',
  text: '#E4EAF1',
  secondaryText: '#A5B3C1',
  success: '#7FDAA0',
  successContainer: '#14382A',
  error: '#FFB3B8',
  onError: '#4A1820',
  errorContainer: '#4A1820',
  warning: '#F5C869',
  warningContainer: '#3E2F0B',
  textSelection: 'rgba(140, 205, 255, 0.54)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const CHART_COLORS = [BRAND_COLOR, '#E8A21C', '#2E9E6B', '#D9594C', '#7C8B99'];

/** The color of a chart's segment at `index`. It is the same in both themes. */
export function getChartColor(index: number): string {
  return CHART_COLORS[index] ?? BRAND_COLOR;
}
