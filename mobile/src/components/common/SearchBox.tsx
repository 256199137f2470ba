import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../styles/theme';
import { TextBox, type TextBoxProps } from './TextBox';

export function SearchBox(props: TextBoxProps) {
  return (
    <View style={styles.frame}>
      <TextBox
        role="searchbox"
        placeholder={props.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={120}
        {...props}
        style={styles.box}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  box: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.m },
});
