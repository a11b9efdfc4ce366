import { PERSIST_FOR_DEVICE } from '../services/queryPersistence';
import { useStoredValue } from './useStoredValue';

const UNIT_SYSTEM = { name: 'unitSystem', defaultValue: 'us', persistence: PERSIST_FOR_DEVICE };

/** Returns `[unitSystem, setUnitSystem]`. The value is `us` or `metric`. */
export const useUnitSystem = () => useStoredValue(UNIT_SYSTEM);
