export { ConfirmSheet as default } from '../../features/provisioning/ConfirmSheet';
