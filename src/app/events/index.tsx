export { EventLogScreen as default } from '../../features/events/EventLogScreen';
