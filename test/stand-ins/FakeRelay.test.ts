import { describeRelayContract } from '../contract/describeRelayContract';
import { FakeRelay } from './FakeRelay';

describeRelayContract(() => new FakeRelay());
