import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface Props<Choice> {
  label: string;
  choices: readonly Choice[];
  chosen: Choice;
  labelOf(choice: Choice): string;
  onChoose(choice: NoInfer<Choice>): unknown;
  /** Starts each segment's test id. */
  name: string;
}

/** A few choices side by side, of which one holds. */
export function Segments<Choice extends string | number>({
  label,
  choices,
  chosen,
  labelOf,
  onChoose,
  name,
}: Props<Choice>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {choices.map(choice => (
        <Tappable
          key={choice}
          role="radio"
          aria-checked={choice === chosen}
          onPress={() => onChoose(choice)}
          style={[styles.segment, choice === chosen && styles.chosen]}
          testID={`${name}-${choice}-option`}
        >
          <AppText variant="label" centered color={choice === chosen ? 'link' : 'text'}>
            {labelOf(choice)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: TOUCH_TARGET / 2 + 1,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.tint },
}));
