import type {Devices, Ending} from './callState';

export async function openDevices(
  withCamera: boolean,
): Promise<MediaStream | Ending> {
  // Browsers leave this out on pages without HTTPS.
  if (!navigator.mediaDevices || !window.RTCPeerConnection)
    return 'unsupported';
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: true,
      video: withCamera && {facingMode: 'user'},
    });
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'denied' : 'noDevice';
  }
}

export function switchDevices(stream: MediaStream, wanted: Devices): void {
  for (const track of stream.getTracks())
    track.enabled = track.kind === 'audio' ? wanted.microphone : wanted.camera;
}

export function closeDevices(stream: MediaStream | undefined): void {
  stream?.getTracks().forEach(track => track.stop());
}
