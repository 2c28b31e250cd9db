import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { closeScreen } from './closeScreen';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';

type Props = ScreenBodyProps & { title: string; headerAction?: ReactNode };

/** The layout of a pushed route, with a Back button. */
export function Page({ title, headerAction, ...bodyProps }: Props) {
  return (
    <KeyboardSafeView>
      <HeaderBar>
        <IconButton icon="chevron-back" label="Back" onPress={closeScreen} />
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {headerAction}
      </HeaderBar>
      <ScreenBody {...bodyProps} />
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
