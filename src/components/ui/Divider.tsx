import { View } from 'react-native';
import { createThemedStyles } from '../../theme';

/** A horizontal hairline. */
export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = createThemedStyles(({ colors, sizes }) => ({
  line: { height: sizes.hairline, backgroundColor: colors.border },
}));
