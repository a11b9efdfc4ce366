import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

/**
 * Like `memo`, but compares plain objects and arrays by value. It is for a row whose data is a new
 * object after each search or dose record, even when its fields are the same.
 */
export const memoizeByValue = (Component) =>
  memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
