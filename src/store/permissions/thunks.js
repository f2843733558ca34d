import { PERMISSION_NAMES, setPermissionStatus } from './permissionsSlice.js';

export const refreshPermissions = () => (dispatch, _getState, services) =>
  Promise.all(
    PERMISSION_NAMES.map(async (name) => {
      const status = (await services.permissions[name]?.getStatus()) ?? 'unavailable';
      dispatch(setPermissionStatus({ name, status }));
    }),
  );

/**
 * Shows the system prompt for an undetermined permission, and otherwise opens the settings page
 * that controls it. Resolves the status known at that time; a change made in the system settings
 * arrives when the app returns to the foreground.
 */
export const requestPermission = (name) => async (dispatch, getState, services) => {
  const permission = services.permissions[name];
  if (permission.showPrompt && getState().permissions[name] === 'undetermined') {
    dispatch(setPermissionStatus({ name, status: await permission.showPrompt() }));
  } else {
    await permission.openSettings();
  }
  return getState().permissions[name];
};
