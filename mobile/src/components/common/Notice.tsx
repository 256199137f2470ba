import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../../styles/layout';
import { FLOATING_SHADOW, RADIUS, SPACE, themedStyles } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconShape } from './icons';
import { TextButton } from './TextButton';

export interface NamedAction {
  label: string;
  onPress(): unknown;
}

interface Props {
  icon: IconShape;
  message: string;
  tone?: 'plain' | 'floating' | 'danger';
  action?: NamedAction;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A line of news or explanation, with what can be done about it. */
export function Notice({ icon, message, tone = 'plain', action, style, testID }: Props) {
  const styles = useStyles();
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : null);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      testID={testID}
      style={[styles.notice, styles[tone], style]}
    >
      <View style={styles.news}>
        <Icon shape={icon} color={urgent ? 'danger' : 'link'} size={18} />
        <AppText variant="secondary" color="text" style={layout.fill}>
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} testID={testID && `${testID}-button`} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  news: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    paddingVertical: 10,
  },

  plain: { backgroundColor: colors.tint },
  floating: { backgroundColor: colors.raised, boxShadow: FLOATING_SHADOW },
  danger: { backgroundColor: colors.dangerTint },
}));
