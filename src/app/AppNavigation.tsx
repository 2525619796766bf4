import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {color} from '@/constant/theme';
import SheetHost from '@/modals/SheetHost';
import RootNavigator from '@/navigation/RootNavigator';

import AppEffects from './AppEffects';

const theme: Theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: color.white},
};

export default function AppNavigation(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <SheetHost>
        <RootNavigator />
        {isReady && <AppEffects />}
      </SheetHost>
    </NavigationContainer>
  );
}
