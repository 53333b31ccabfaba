export { HomeScreen as default } from '../features/buttons/HomeScreen';
