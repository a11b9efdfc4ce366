import { Children, Fragment, useDeferredValue } from 'react';
import { Divider } from 'react-native-paper';

// More than fit on a screen. Later rows render afterwards, so a long list does not delay the first.
const IMMEDIATE_ROW_COUNT = 20;

/** Puts a divider between the rows of a Card. */
const DividedRows = ({ children }) => {
  const rows = Children.toArray(children);
  const rowLimit = useDeferredValue(
    Math.max(rows.length, IMMEDIATE_ROW_COUNT),
    IMMEDIATE_ROW_COUNT,
  );
  return rows.slice(0, rowLimit).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
};

export default DividedRows;
