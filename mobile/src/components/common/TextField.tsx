import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from './AppText';
import { CharacterCount } from './CharacterCount';
import { ErrorText } from './ErrorText';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props extends TextBoxProps {
  value: string;
  error?: string | null;
  /** Shows a counter. Longer text can still be typed or pasted, so that none is cut off. */
  max?: number;
}

export function TextField({ error, max, style, ...props }: Props) {
  return (
    <View style={styles.field}>
      <View style={layout.row}>
        <AppText variant="label" style={layout.fill}>
          {props.label}
        </AppText>
        {max !== undefined && <CharacterCount text={props.value} max={max} />}
      </View>
      <TextBox
        {...props}
        invalid={Boolean(error)}
        style={[props.multiline && styles.tall, style]}
      />
      <ErrorText message={error} testID={props.testID && `${props.testID}-error`} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  tall: { minHeight: 96, verticalAlign: 'top' },
});
