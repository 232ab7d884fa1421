import { DISCLAIMER, EMERGENCY_ADVICE } from './disclaimer';

const CONTACT = {
	heading: 'Questions',
	paragraphs: ["Write to the developer at the address on the app's App Store or Google Play page."],
};

/** The stores' listings must link to a hosted copy of this same text: see docs/releasing.md. */
export const PRIVACY_POLICY = {
	title: 'Privacy policy',
	summary:
		'Your data stays on this device. There is no account, server, advertising or analytics, and the developer never receives your readings.',
	sections: [
		{
			heading: 'Health data that the app reads',
			paragraphs: [
				'If you allow it, the app reads heart rate variability, heart rate, resting heart rate and sleep from Apple Health or Health Connect, with the name of the app or device that recorded them. It reads past records too, so that your baseline can start at once. It reads only while it is open, and never writes there.',
				'It uses them only to show your history and trends, work out your Recovery Score and compare your habits with your HRV. They are never sold, shared or used for advertising.',
				'If you import a Health export file, the same four kinds of data are taken from it and the rest is ignored.',
			],
		},
		{
			heading: 'The camera',
			paragraphs: [
				'During a reading, each frame of your fingertip is reduced to its average colour and thrown away. No photo, video or sound is saved. The app keeps the times between beats and the figures worked out from them.',
			],
		},
		{
			heading: 'Where it is kept',
			paragraphs: [
				"Readings, logs, tags and notes are kept in the app's private storage until you delete them. They are left out of cloud backups and phone-to-phone transfers, so a new phone starts empty.",
			],
		},
		{
			heading: 'What leaves the device',
			paragraphs: [
				'A report or CSV file leaves only when you export it, and goes only where you send it.',
				'Purchases are handled by Apple or Google under their own privacy policies. The app learns which plan you own. It never sees your payment details, and sends the store no health data.',
			],
		},
		{
			heading: 'Deleting and withdrawing',
			paragraphs: [
				'"Delete all data" in Settings erases every reading and log and disconnects sync. Removing the app erases them too. Neither changes Apple Health or Health Connect, or cancels a subscription.',
				"You can withdraw health access at any time in Apple Health or Health Connect, and camera access in the phone's settings. What the app already holds stays until you delete it.",
			],
		},
		CONTACT,
	],
};

export const TERMS_OF_USE = {
	title: 'Terms of use',
	summary: `${DISCLAIMER} ${EMERGENCY_ADVICE}`,
	sections: [
		{
			heading: 'Using the app',
			paragraphs: [
				'The app is licensed for your personal use. Readings, scores and insights are estimates: movement, cold fingers, an irregular heartbeat and the device itself can make them wrong. Do not base a medical decision on them.',
				'The torch can get warm. Take your finger away if it is uncomfortable.',
			],
		},
		{
			heading: 'Subscriptions',
			paragraphs: [
				'The free plan has no time limit. Premium is sold by the week, month or year, at the price shown before you buy, and is charged to your App Store or Google Play account.',
				'A subscription renews automatically unless you cancel it in the store at least 24 hours before the period ends. After cancelling you keep Premium until that period is over. Deleting the app does not cancel it.',
			],
		},
		{
			heading: 'Lifetime',
			paragraphs: [
				'Lifetime is one payment for Premium for as long as the app is offered. It does not renew, and it does not cancel a subscription that you already have.',
			],
		},
		{
			heading: 'Restoring and refunds',
			paragraphs: [
				'A purchase belongs to the store account that made it, and does not move between Apple and Google. "Restore purchases" brings it back on a new install. Refunds are requested from the store, and a refunded purchase ends Premium.',
			],
		},
		{
			heading: 'Your data',
			paragraphs: [
				'When Premium ends, nothing is deleted. Your data exists only on this device, so the developer cannot recover it if the device is lost or the app is removed.',
			],
		},
		{
			heading: 'Your rights',
			paragraphs: [
				"The app is provided as it is, as far as the law allows, and nothing here limits your rights as a consumer. On an iPhone, Apple's standard Licensed Application End User License Agreement also applies.",
			],
		},
		CONTACT,
	],
};
