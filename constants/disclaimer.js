export const DISCLAIMER =
	'This app is not a medical device. It is for information only and does not replace medical advice, diagnosis or treatment.';

export const EMERGENCY_ADVICE = 'In an emergency, contact a doctor or emergency services.';

export const SHORT_DISCLAIMER = 'For information only. Not medical advice or a diagnosis.';
