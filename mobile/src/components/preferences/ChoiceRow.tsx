import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Segments } from '../common/Segments';

export function ChoiceRow<Choice extends string | number>(
  props: ComponentProps<typeof Segments<Choice>>,
) {
  return (
    <View style={styles.row}>
      <AppText>{props.label}</AppText>
      <Segments {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.s, paddingTop: SPACE.sm, paddingBottom: SPACE.m },
});
