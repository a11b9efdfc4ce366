import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { ThemeProvider } from 'react-native-paper';

import { lightTheme } from '../constants/theme';
import MarkdownText from './MarkdownText';

const renderMarkdown = (markdown) =>
  render(
    <ThemeProvider theme={lightTheme}>
      <MarkdownText>{markdown}</MarkdownText>
    </ThemeProvider>,
  );

test.each(['https://example.com/page', 'tel:18002221222'])('opens the link %s', (url) => {
  renderMarkdown(`[Open](${url})`);

  fireEvent.press(screen.getByRole('link', { name: 'Open' }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test.each(['http://example.com', 'javascript:void(0)', 'tendling://account'])(
  'renders no link for %s',
  (url) => {
    renderMarkdown(`[Open](${url})`);

    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('renders HTML as text', () => {
  renderMarkdown('<b>bold</b>');

  expect(screen.getByText('<b>bold</b>')).toBeOnTheScreen();
});

test('dials a phone number in the text', () => {
  renderMarkdown('Call the battery hotline at 1-800-498-8666.');

  fireEvent.press(screen.getByRole('link', { name: '1-800-498-8666' }));

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:18004988666');
});
