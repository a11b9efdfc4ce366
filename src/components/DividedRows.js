import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';

/** Puts a divider between the rows of a Card. */
const DividedRows = ({ children }) =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

export default DividedRows;
