import { CrashLogScreen } from './CrashLogScreen.js';
import { LicensesScreen } from './LicensesScreen.js';
import { PermissionsScreen } from './PermissionsScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';
import { ServersScreen } from './ServersScreen.js';
import { SettingsScreen } from './SettingsScreen.js';

export const settingsRoutes = {
  Settings: SettingsScreen,
  Permissions: PermissionsScreen,
  Servers: ServersScreen,
  CrashLog: CrashLogScreen,
  Privacy: PrivacyScreen,
  Licenses: LicensesScreen,
};
