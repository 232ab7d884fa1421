/**
 * `Reminders`: one daily local notification. A browser cannot schedule one, so this version is
 * unsupported; index.native.js exports the real one.
 *
 * @typedef {object} Reminders
 * @property {boolean} isSupported
 * @property {() => Promise<boolean>} hasPermission Never prompts.
 * @property {() => Promise<boolean>} requestPermission
 * @property {(time: string) => Promise<void>} schedule Every day at "HH:mm", replacing any other.
 * @property {() => Promise<void>} cancel
 * @property {(listener: () => void) => () => void} onTap Also reports, once, a tap that came before
 *   anyone listened, such as the one that started the app. Returns the way to stop listening.
 * @property {() => Promise<boolean>} isPunctual False while Android may deliver it late.
 * @property {() => Promise<void>} openAlarmSettings
 */
export const reminders = {
	isSupported: false,
	hasPermission: async () => false,
	requestPermission: async () => false,
	schedule: async () => {},
	cancel: async () => {},
	onTap: () => () => {},
	isPunctual: async () => true,
	openAlarmSettings: async () => {},
};
