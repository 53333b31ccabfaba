import type { PreviewClient, PreviewState } from '../PreviewClient';

export interface PanelProps {
  client: PreviewClient;
  state: PreviewState;
}
