export { estimateImpacts } from './estimate';
