import LegalDocument from '@/components/legal/LegalDocument';
import { TERMS_OF_USE } from '@/constants/legal';

export default function TermsRoute() {
	return <LegalDocument {...TERMS_OF_USE} />;
}
