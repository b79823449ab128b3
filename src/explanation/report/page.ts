/** A4 in points, the unit of expo-print. */
export const PAGE = { width: 595, height: 842, margin: 44 } as const;
