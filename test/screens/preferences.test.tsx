import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

describe('language', () => {
  it('changes to English when the user chooses it', async () => {
    await renderApp();
    await openTab('Mais');
    await pressButton(/Idioma/);
    await pressControl('radio', 'English');

    expect(screen.getByText('Your data stays with you')).toBeOnTheScreen();
  });
});
