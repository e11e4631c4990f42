import type { CallViewProps } from '../../src/device/types';

/** A browser can't inject a script into another origin's frame, so `injectedScript` has no effect here. */
export function CallView({ url, onLoad }: CallViewProps) {
  return <iframe className="call-view" title="Video room" src={url} allow="camera; microphone" onLoad={onLoad} />;
}
