/** Only iOS has an app-refresh task. */
export function defineRefreshTask() {}
