import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

export function Divider({ color = 'border' }: { color?: ColorName }) {
  return <PaperDivider style={[styles.divider, { backgroundColor: useColors()[color] }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
