import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { addEntry } from '../services/healthLog/entryChanges';
import { getCalendarDate } from '../utils/dateFormat';
import { getClockTime } from '../utils/doses/calendar';
import { getTemperatureUnit } from '../utils/healthLog/temperature';
import { convertFormToReading, validateTemperatureForm } from '../utils/healthLog/temperatureForm';
import { useApiForm } from './useApiForm';
import { useUnitSystem } from './useUnitSystem';

/** The unit and the method default to those of `lastTemperature`, which is optional. */
export const useTemperatureForm = ({ baby, lastTemperature, onSaved }) => {
  const services = useServices();
  const [unitSystem] = useUnitSystem();
  // One id for the form, so that a second tap while the screen closes adds no second entry.
  const [entryId] = useState(() => randomUUID());
  const [openedAt] = useState(() => new Date());

  return useApiForm({
    initialValues: {
      id: entryId,
      degrees: '',
      unit: lastTemperature?.unit ?? getTemperatureUnit(unitSystem),
      method: lastTemperature?.method ?? null,
      isEarlier: false,
      date: getCalendarDate(openedAt, baby.timeZone),
      clockTime: getClockTime(openedAt, baby.timeZone),
      note: '',
    },
    validate: (values) => validateTemperatureForm(values, { baby, now: new Date() }),
    onSubmit: async (values) => {
      const reading = convertFormToReading(values, { baby, now: new Date() });
      await addEntry(services, { babyId: baby.id, ...reading });
      services.haptics.playSuccess();
      onSaved(reading);
    },
  });
};
