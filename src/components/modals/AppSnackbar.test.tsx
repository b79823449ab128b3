import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppContext, type AppContextValue } from '../../contexts/AppContext';
import { createSnackbarStore } from '../../stores/snackbarStore';
import { AppSnackbar } from './AppSnackbar';

// The library's mock measures nothing.
jest.unmock('react-native-safe-area-context');

const WINDOW_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

test.each([
  ['above a footer', 0],
  ['at the bottom of the window', 34],
])('%s, the snackbar is padded by the measured inset of %i', async (_, bottom) => {
  const snackbar = createSnackbarStore();
  snackbar.getState().show({ text: 'Salvo' });
  await renderAsync(
    <AppContext value={{ stores: { snackbar } } as AppContextValue}>
      <SafeAreaInsetsContext value={WINDOW_INSETS}>
        <AppSnackbar />
      </SafeAreaInsetsContext>
    </AppContext>,
  );

  await fireEventAsync(screen.root, 'insetsChange', {
    nativeEvent: { insets: { top: 0, right: 0, bottom, left: 0 } },
  });

  expect(screen.toJSON()).toHaveProperty(
    'children.0.props.style',
    expect.arrayContaining([expect.objectContaining({ paddingBottom: bottom })]),
  );
});
