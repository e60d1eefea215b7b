import {CategoryTile} from '@components/atoms/CategoryTile';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import type {CategoryValues} from '../useCategoryEditor';

export function CategoryPreview() {
  const [icon, color] = useWatch<CategoryValues, ['icon', 'color']>({name: ['icon', 'color']});
  return (
    <View style={styles.preview}>
      <CategoryTile category={{icon, color}} size={76} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {alignItems: 'center', marginBottom: -12},
});
