import { createThemedStyles } from '../../theme';
import { CELL_PADDING } from './tableGeometry';

/** The box of a cell, which the rows, the header and the fit measurement share. */
export const useCellStyles = createThemedStyles(({ spacing }) => ({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: CELL_PADDING,
  },
  // The mark box already provides the padding.
  firstCell: { paddingLeft: 0, paddingRight: spacing.xs },
}));
