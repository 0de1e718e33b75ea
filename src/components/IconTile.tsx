import { View } from 'react-native';
import { Icon, IconName } from './ui';
import { createThemedStyles } from '../theme';

interface IconTileProps {
  icon: IconName;
}

export function IconTile({ icon }: IconTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.accentFill,
  },
}));
