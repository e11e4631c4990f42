import type { video as turkish } from '../tr/video';

export const video: typeof turkish = {
  title: 'Video call',
  join: 'Join call',
  opensIn: 'You can join in {{duration}}',
  closed: 'The time to join this call has passed',
  preparing: 'Room being prepared',
  preparingMessage: 'We will connect you as soon as the room is ready.',
  connecting: 'Connecting to the call',
  reconnect: 'Reconnect',
  denied: {
    title: 'Camera and microphone needed',
    message: 'To be seen and heard in the call, allow Kıvam to use the camera and microphone in Settings, then retry.',
    openSettings: 'Open Settings',
  },
  failed: {
    title: 'Could not connect to the call',
    message: 'The room did not load. Check your internet connection and retry.',
  },
  notOpen: {
    title: 'The call is not open right now',
    message: 'Your appointment shows its current status and when you can join.',
    goBack: 'Go back',
  },
  leave: {
    action: 'Leave call',
    title: 'Leave the call?',
    message: 'You can join again from your appointment while the room is open.',
    confirm: 'Leave',
    stay: 'Stay',
  },
};
