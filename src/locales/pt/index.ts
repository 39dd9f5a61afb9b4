import alerts from './alerts.json';
import common from './common.json';
import map from './map.json';
import notifications from './notifications.json';
import onboarding from './onboarding.json';
import settings from './settings.json';
import stations from './stations.json';
import status from './status.json';
import trip from './trip.json';

export const pt = {
  alerts,
  common,
  map,
  notifications,
  onboarding,
  settings,
  stations,
  status,
  trip,
};
