import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cat } from '../../cats/cat';
import { EditableCatGate } from '../../cats/EditableCatGate';
import { TextBox } from '../../components/form/TextBox';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import type { MealParams } from '../../foods/mealParams';
import { useToday } from '../../services/useToday';
import { GUTTER, SPACING } from '../../theme/tokens';
import { parseMealDate } from '../mealDate';
import { describeMealDay } from '../mealText';
import { RecentFoods } from './RecentFoods';
import { SearchResults } from './SearchResults';

const TITLE = 'Log meal';

function FoodPicker({ cat, dateParam }: { cat: Cat; dateParam?: string }) {
  const today = useToday();
  const [text, setText] = useState('');
  const searchText = text.trim();
  const mealParams = { catId: cat.id, date: dateParam };
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textMuted"
      label="Clear the search"
      onPress={() => setText('')}
      style={styles.clearButton}
    />
  );

  return (
    <Sheet
      title={TITLE}
      subtitle={describeMealDay(cat.name, parseMealDate(dateParam, today), today)}
      layout="fixed"
    >
      <View style={styles.search}>
        <TextBox
          aria-label="Search foods"
          placeholder="Search foods"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
          leading={<Icon name="search" size={20} color="textMuted" />}
          trailing={text ? clearButton : null}
        />
      </View>
      {searchText ? (
        <SearchResults text={searchText} mealParams={mealParams} />
      ) : (
        <RecentFoods cat={cat} mealParams={mealParams} />
      )}
    </Sheet>
  );
}

/** The first step of logging a meal for `catId` or the selected cat, on `date` or today. */
export function LogMealScreen() {
  const { catId, date } = useLocalSearchParams<MealParams>();
  return (
    <EditableCatGate title={TITLE} catId={catId}>
      {(cat) => <FoodPicker cat={cat} dateParam={date} />}
    </EditableCatGate>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  clearButton: { marginRight: -SPACING.md },
});
