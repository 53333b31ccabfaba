import '@expo/metro-runtime';
import { registerApp } from '../src/registerApp';
import { createStandInServices } from './services/createStandInServices';

registerApp(createStandInServices());
