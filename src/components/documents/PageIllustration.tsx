import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../hooks/useAppTheme';

const VIEW_WIDTH = 80;
const VIEW_HEIGHT = 104;
const ROW_TOPS = [34, 44, 54, 64, 74];
const FRAME_CORNERS = 'M2 16V2H16 M64 2H78V16 M78 88V102H64 M16 102H2V88';

interface PageIllustrationProps {
  height: number;
  /** The share of the page's rows to highlight, from 0 to 1. */
  readFraction?: number;
}

/** A whole page inside a camera frame. */
export function PageIllustration({
  height,
  readFraction = 0,
}: PageIllustrationProps): ReactElement {
  const { colors } = useAppTheme();
  const rowsPath = (tops: number[]): string => tops.map((y) => `M19 ${y}H42 M51 ${y}H61`).join(' ');
  const readTops = ROW_TOPS.slice(0, Math.round(readFraction * ROW_TOPS.length));
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_WIDTH) / VIEW_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        fill="none"
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={11} y={11} width={58} height={82} rx={4} fill={colors.primaryContainer} />
        <Path d={rowsPath(ROW_TOPS)} stroke={colors.surface} />
        <Path
          d={`${FRAME_CORNERS} M27 22H53 M48 84H61 ${rowsPath(readTops)}`}
          stroke={colors.primary}
        />
      </Svg>
    </View>
  );
}
