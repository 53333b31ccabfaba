export { PayloadFormatScreen as default } from '../../features/settings/PayloadFormatScreen';
