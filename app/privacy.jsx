import LegalDocument from '@/components/legal/LegalDocument';
import { PRIVACY_POLICY } from '@/constants/legal';

export default function PrivacyRoute() {
	return <LegalDocument {...PRIVACY_POLICY} />;
}
