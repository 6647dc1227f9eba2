import { StyleSheet } from 'react-native';
import { MAX_COLUMN_WIDTH, SPACE } from './theme';

/** Colourless layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  // Without minWidth, a browser does not break a word that is wider than its row.
  shrink: { flexShrink: 1, minWidth: 0 },
  centerText: { textAlign: 'center' },
  stack: { gap: SPACE.medium },
  tightStack: { gap: SPACE.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.small },
  /** One child at each end. The second moves to its own line when both do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.small,
  },
});
