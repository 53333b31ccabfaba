export { PairSheet as default } from '../../features/provisioning/PairSheet';
