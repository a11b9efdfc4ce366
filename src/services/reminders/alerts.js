// An alert is a notification that is displayed once, so that a closed app reports it too.
import { getStoredValue, setStoredValue } from '../../hooks/useStoredValue';
import { PERSIST_FOR_USER } from '../queryPersistence';

const MAX_STORED_ID_COUNT = 200;

export const defineIdList = (name) => ({ name, defaultValue: [], persistence: PERSIST_FOR_USER });

export const appendId = (definition, id) =>
  setStoredValue(definition, [...getStoredValue(definition), id].slice(-MAX_STORED_ID_COUNT));

const ANNOUNCED_ALERT_IDS = defineIdList('announcedAlerts');

export const markAlertAnnounced = (alertId) => appendId(ANNOUNCED_ALERT_IDS, alertId);

export const announceAlerts = async (notifications, alerts) => {
  const announcedIds = getStoredValue(ANNOUNCED_ALERT_IDS);
  for (const alert of alerts.filter(({ id }) => !announcedIds.includes(id))) {
    await notifications.display(alert);
    markAlertAnnounced(alert.id);
  }
};
