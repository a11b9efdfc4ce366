// notifee has no config plugin, so this one adds its small icon to the Android project.
const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_PATH = 'assets/notification-icon.xml';
// src/services/notifications.js refers to the drawable by this name.
const DRAWABLE_PATH = 'app/src/main/res/drawable/notification_icon.xml';

const copyIcon = async (config) => {
  const { projectRoot, platformProjectRoot } = config.modRequest;
  await cp(path.join(projectRoot, SOURCE_PATH), path.join(platformProjectRoot, DRAWABLE_PATH));
  return config;
};

module.exports = (config) => withDangerousMod(config, ['android', copyIcon]);
