import { render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';

import MediaRow from './MediaRow';

const renderRow = ({ fontScale, isLeadingEssential }) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  render(
    <MediaRow leading={<Text>Picture</Text>} isLeadingEssential={isLeadingEssential}>
      <Text>Acetaminophen</Text>
    </MediaRow>,
  );
};

test('shows `leading` on a small phone at the default text size', () => {
  renderRow({ fontScale: 1 });

  expect(screen.getByText('Picture')).toBeOnTheScreen();
});

test('omits `leading` at 200% text', () => {
  renderRow({ fontScale: 2 });

  expect(screen.queryByText('Picture')).toBeNull();
});

test('keeps an essential `leading` at 200% text', () => {
  renderRow({ fontScale: 2, isLeadingEssential: true });

  expect(screen.getByText('Picture')).toBeOnTheScreen();
});
