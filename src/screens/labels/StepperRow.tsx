import { View } from 'react-native';
import {
  IconButton,
  Row,
  type Action,
  type IconName,
} from '../../components/ui';
import { createThemedStyles } from '../../theme';

interface Step extends Action {
  icon: IconName;
  isDisabled: boolean;
}

interface StepperRowProps {
  title: string;
  value: string;
  steps: [decrease: Step, increase: Step];
}

export function StepperRow({ title, value, steps }: StepperRowProps) {
  const styles = useStyles();
  return (
    <Row
      variant="field"
      title={title}
      value={value}
      trailing={
        <View style={styles.buttons}>
          {steps.map(step => (
            <IconButton key={step.label} color="accent" {...step} />
          ))}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(() => ({
  buttons: { flexDirection: 'row' },
}));
