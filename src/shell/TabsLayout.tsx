import { Tabs } from 'expo-router/js-tabs';

import { TabCatProvider, useSelectedCat } from '../cats/CatsContext';
import { CatHeader } from './CatHeader';
import { TabBar, TABS } from './TabBar';
import { WelcomeScreen } from './WelcomeScreen';

/** Shows the tabs of the selected cat, or Welcome while there is none. */
export function TabsLayout() {
  const cat = useSelectedCat();
  if (!cat) return <WelcomeScreen />;
  return (
    <TabCatProvider value={cat}>
      <CatHeader cat={cat} />
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </TabCatProvider>
  );
}
