export { PairScreen as default } from '../features/pairing/PairScreen';
