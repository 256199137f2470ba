import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../styles/layout';

export function ScrollPage({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={layout.page}
    >
      {children}
    </ScrollView>
  );
}
