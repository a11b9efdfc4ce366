import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import DividedRows from './DividedRows';

const Row = jest.fn(() => <Text>Row</Text>);

const buildRows = (rowCount) => Array.from({ length: rowCount }, (_, index) => <Row key={index} />);

afterEach(() => Row.mockClear());

test('a long list shows its first rows before it renders the others', () => {
  const rowCountsByCommit = [];

  render(
    <Profiler id="rows" onRender={() => rowCountsByCommit.push(Row.mock.calls.length)}>
      <DividedRows>{buildRows(50)}</DividedRows>
    </Profiler>,
  );

  expect(rowCountsByCommit).toEqual([20, 50]);
});

test('a list that grows shows every row', () => {
  render(<DividedRows>{buildRows(2)}</DividedRows>);

  screen.rerender(<DividedRows>{buildRows(50)}</DividedRows>);

  expect(screen.getAllByText('Row')).toHaveLength(50);
});
